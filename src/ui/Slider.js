import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText.js';
import { Row } from './Row.js';
import { colors, sizes } from './theme.js';

/**
 * Props for a Sheet that holds a Slider: the sheet then ignores horizontal drags, which it would
 * otherwise take from the slider on Android.
 */
export const SLIDER_SHEET_PROPS = { activeOffsetY: [-8, 8], failOffsetX: [-8, 8] };

/** A 0–100% slider with its figure. `value` is in [0, 1]; `onChange` is called during the drag. */
export function Slider({ label, value, onChange }) {
  const percent = Math.round(value * 100);
  return (
    <Row>
      <NativeSlider
        // The library passes its props to a native view, which does not read aria-label.
        accessibilityLabel={label}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
        tapToSeek
        maximumValue={100}
        step={5}
        value={percent}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.inactive}
        thumbTintColor={colors.text}
        style={styles.slider}
        onValueChange={(newPercent) => onChange(Math.round(newPercent) / 100)}
      />
      <AppText aria-hidden variant="label" style={styles.figure}>
        {percent}%
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
  figure: { minWidth: 42, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

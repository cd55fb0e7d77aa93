import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { Row } from '../../ui/Row.js';
import { radii } from '../../ui/theme.js';

/** A legend: a bar of `bandColors` between two labels. `label` describes it to screen readers. */
export function ColorScale({ label, bandColors, startLabel, endLabel }) {
  return (
    <Row accessible role="img" aria-label={label} gap={6}>
      <AppText variant="caption" maxFontSizeMultiplier={1.2}>
        {startLabel}
      </AppText>
      <View style={styles.bar}>
        {bandColors.map((color) => (
          <View key={color} style={[styles.band, { backgroundColor: color }]} />
        ))}
      </View>
      <AppText variant="caption" maxFontSizeMultiplier={1.2}>
        {endLabel}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.round },
  band: { flex: 1 },
});

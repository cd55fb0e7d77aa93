import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../ui/AppText.js';
import { SectionHeader } from '../../ui/SectionHeader.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { selectWidgetChoice, setWidgetChoice } from '../widgetsSlice.js';
import { WidgetPreview } from './WidgetPreview.js';

const CHOICE_OPTIONS = [
  { value: 'recording', label: 'Recording' },
  { value: 'circle', label: 'Nearest member' },
];

const CHOICE_DESCRIPTIONS = {
  recording: 'Distance, time and gain of the current recording.',
  circle: 'When the nearest member of your circle was last seen.',
};

export function WidgetSettings() {
  const dispatch = useDispatch();
  const choice = useSelector(selectWidgetChoice);
  return (
    <>
      <SectionHeader title="Home-screen widget" />
      <SegmentedControl
        label="Widget content"
        options={CHOICE_OPTIONS}
        value={choice}
        onChange={(value) => dispatch(setWidgetChoice(value))}
      />
      <LinearGradient
        colors={[colors.raised, colors.card]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <WidgetPreview />
        <View style={styles.description}>
          <AppText variant="label">{CHOICE_DESCRIPTIONS[choice]}</AppText>
          <AppText variant="secondary">Touch and hold your home screen to add it.</AppText>
        </View>
      </LinearGradient>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  description: { flex: 1, gap: spacing.sm },
});

import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.js';
import { fonts, spacing } from './theme.js';

/** A figure above its label. Text after the first space of `value` is drawn as its unit. */
export function Stat({ label, value, isSmall, color }) {
  const [figure, ...unitWords] = value.split(' ');
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.stat}>
      <AppText
        variant={isSmall ? 'smallStat' : 'stat'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {figure}
        {unitWords.length > 0 && (
          <AppText variant="secondary" style={styles.unit}>{` ${unitWords.join(' ')}`}</AppText>
        )}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

export function StatRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stat: { flex: 1 },
  unit: { fontFamily: fonts.medium, letterSpacing: 0 },
});

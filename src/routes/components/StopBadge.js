import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { colors, fonts, radii, spacing } from '../../ui/theme.js';

export function StopBadge({ stopIndex, isSelected }) {
  return (
    <View style={[styles.badge, isSelected && styles.selected]}>
      <AppText
        variant={isSelected ? 'rowTitle' : 'caption'}
        color={colors.text}
        allowFontScaling={false}
        style={styles.number}
      >
        {stopIndex + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 2.5,
    borderColor: colors.text,
    backgroundColor: colors.bar,
  },
  selected: { minWidth: 38, height: 38, backgroundColor: colors.primary },
  number: { fontFamily: fonts.bold },
});

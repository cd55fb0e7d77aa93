import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { colors, spacing } from './theme.js';
import { Touchable } from './Touchable.js';

/** `leading` replaces the icon; `trailing` replaces the chevron of a pressable row. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor = colors.mutedText,
  leading,
  trailing,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-right" color={colors.mutedText} />;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      {icon && <Icon name={icon} size={24} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, paddingVertical: 2 },
});

import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { layoutStyles, Row } from './Row.js';
import { colors, radii, shadows, sizes, spacing, toneColors } from './theme.js';
import { Touchable } from './Touchable.js';

/** A persistent message. `tone` is a key of `toneColors`; `isFloating` is the form over the map. */
export function Banner({
  tone = 'warning',
  icon = 'alert-outline',
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
  isFloating,
}) {
  return (
    <Row role="alert" gap={spacing.md} style={[styles.banner, isFloating && styles.floating]}>
      <Icon name={icon} color={toneColors[tone]} />
      <View style={layoutStyles.fill}>
        {Boolean(title) && <AppText variant="label">{title}</AppText>}
        {Boolean(message) && <AppText variant="secondary">{message}</AppText>}
      </View>
      {onAction && (
        <Touchable aria-label={actionLabel} style={styles.action} onPress={onAction}>
          <AppText variant="label" color={colors.primaryText} style={layoutStyles.centeredText}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color={colors.mutedText}
          style={styles.dismiss}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  floating: { backgroundColor: colors.bar, ...shadows.floating },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: 84,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    justifyContent: 'center',
  },
  dismiss: { margin: -spacing.sm },
});

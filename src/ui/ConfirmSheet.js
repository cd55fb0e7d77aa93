import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { ModalSheet } from './Sheet.js';
import { colors } from './theme.js';

/** Confirms an action; `title` names the item. `variant` is that of the confirming Button. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  isLoading,
  onConfirm,
  onClose,
}) {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <AppText color={colors.mutedText}>{message}</AppText>
      <Button variant={variant} label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </ModalSheet>
  );
}

import { DiscardGuard } from '../../ui/DiscardGuard.js';

/** Asks before the post form closes. Leaving during a request does not call `onDiscard`. */
export function PostDiscardGuard({ isActive, isEdit, isSubmitting, onDiscard }) {
  if (!isSubmitting) {
    const title = isEdit ? 'Discard your changes?' : 'Discard this post?';
    return <DiscardGuard isActive={isActive} title={title} onDiscard={onDiscard} />;
  }
  return (
    <DiscardGuard
      isActive={isActive}
      title="Leave while sending?"
      message={
        isEdit
          ? 'Sending continues, but if it fails your changes are lost.'
          : 'Sending continues. If it fails, tap Post to get your draft back.'
      }
      confirmLabel="Leave"
      cancelLabel="Stay"
    />
  );
}

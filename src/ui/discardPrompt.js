/** The ConfirmSheet props that ask before typed input is dropped. */
export const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you entered will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

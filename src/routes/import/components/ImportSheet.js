import { AppText } from '../../../ui/AppText.js';
import { Banner } from '../../../ui/Banner.js';
import { Button } from '../../../ui/Button.js';
import { IconLabel } from '../../../ui/IconLabel.js';
import { ProgressBar } from '../../../ui/ProgressBar.js';
import { ModalSheet } from '../../../ui/Sheet.js';

const STEP_TEXTS = {
  reading: { title: 'Reading the file', closeLabel: 'Cancel' },
  choosing: { closeLabel: 'Cancel' },
  saving: { title: 'Saving', closeLabel: 'Stop' },
  failed: { title: 'Nothing was imported', retryLabel: 'Choose another file', closeLabel: 'Close' },
  saveFailed: { title: 'Could not save', retryLabel: 'Retry', closeLabel: 'Close' },
};

/**
 * Shows one step of an import: `{ type, title?, fileName?, percent?, message? }`. `children` are the
 * content of the 'choosing' step.
 */
export function ImportSheet({ step, onRetry, onClose, children }) {
  const { title = step.title, retryLabel, closeLabel } = STEP_TEXTS[step.type];
  return (
    <ModalSheet title={title} onClose={onClose}>
      {Boolean(step.fileName) && (
        <IconLabel icon="file-outline" label={step.fileName} numberOfLines={1} />
      )}
      {step.percent !== undefined && (
        <>
          <ProgressBar label={title} fraction={step.percent / 100} />
          <AppText variant="secondary">{`${step.percent}% done`}</AppText>
        </>
      )}
      {Boolean(retryLabel) && (
        <>
          <Banner icon="file-alert-outline" title={step.message} />
          <Button label={retryLabel} onPress={onRetry} />
        </>
      )}
      {step.type === 'choosing' && children}
      <Button variant="secondary" label={closeLabel} onPress={onClose} />
    </ModalSheet>
  );
}

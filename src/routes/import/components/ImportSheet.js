import { AppText } from '../../../ui/AppText.js';
import { Banner } from '../../../ui/Banner.js';
import { Button } from '../../../ui/Button.js';
import { IconLabel } from '../../../ui/IconLabel.js';
import { ProgressBar } from '../../../ui/ProgressBar.js';
import { ModalSheet } from '../../../ui/Sheet.js';

const TITLES = { reading: 'Reading the file', failed: 'Nothing was imported' };

/** Shows a `step` of useGpxDocument. `children` are the content of the 'choosing' step. */
export function ImportSheet({ step, onRetry, onClose, children }) {
  return (
    <ModalSheet title={step.title ?? TITLES[step.type]} onClose={onClose}>
      {Boolean(step.fileName) && (
        <IconLabel icon="file-outline" label={step.fileName} numberOfLines={1} />
      )}
      {step.type === 'reading' && (
        <>
          <ProgressBar label="Reading the file" fraction={step.percent / 100} />
          <AppText variant="secondary">{`${step.percent}% read`}</AppText>
        </>
      )}
      {step.type === 'failed' && (
        <>
          <Banner icon="file-alert-outline" title={step.message} />
          <Button label="Choose another file" onPress={onRetry} />
        </>
      )}
      {step.type === 'choosing' && children}
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </ModalSheet>
  );
}

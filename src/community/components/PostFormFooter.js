import { AppText } from '../../ui/AppText.js';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { FieldError } from '../../ui/TextField.js';

const FIELD_NAMES = {
  title: 'title',
  body: 'details',
  line: 'attached line',
  location: 'location',
};

/** Names the invalid fields, which can be scrolled out of view. */
function summarizeErrors(errors) {
  const names = Object.keys(FIELD_NAMES)
    .filter((field) => errors[field])
    .map((field) => FIELD_NAMES[field]);
  return names.length > 0 ? `Check the ${names.join(' and the ')}.` : null;
}

function UploadProgress({ completedCount, stepCount }) {
  const uploadCount = stepCount - 1;
  return (
    <>
      <AppText variant="secondary" aria-live="polite">
        {completedCount < uploadCount
          ? `Uploading ${completedCount + 1} of ${uploadCount}…`
          : 'Publishing…'}
      </AppText>
      <ProgressBar label="Upload progress" fraction={completedCount / stepCount} />
    </>
  );
}

export function PostFormFooter({
  submitLabel,
  errors,
  submission,
  isLoading,
  isDisabled,
  onSubmit,
}) {
  const { progress, failureMessage } = submission;
  return (
    <>
      {progress && <UploadProgress {...progress} />}
      {failureMessage && <Banner title="Not sent" message={failureMessage} />}
      <FieldError error={summarizeErrors(errors)} />
      <Button
        label={failureMessage ? 'Retry' : submitLabel}
        isLoading={isLoading}
        disabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}

import { Button } from '../../ui/Button.js';
import { FormSheet } from '../../ui/FormSheet.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { FieldError } from '../../ui/TextField.js';
import { profileSchema } from '../accountSchemas.js';
import { DisplayNameField } from './DisplayNameField.js';

export function ProfileSheet({ user, onClose }) {
  const { profile } = useRuntime();

  async function saveProfile({ displayName }) {
    await profile.changeDisplayName(displayName);
    onClose();
  }

  return (
    <FormSheet
      title="Profile"
      schema={profileSchema}
      initialValues={{ displayName: user.displayName }}
      describeError={() => 'Your name could not be saved. Check your connection and try again.'}
      onSubmit={saveProfile}
      onClose={onClose}
    >
      {({ getFieldProps, failureMessage, isSubmitting, submitForm }) => (
        <>
          <DisplayNameField
            returnKeyType="done"
            onSubmitEditing={submitForm}
            {...getFieldProps('displayName')}
          />
          <FieldError error={failureMessage} />
          <Button label="Save" isLoading={isSubmitting} onPress={submitForm} />
        </>
      )}
    </FormSheet>
  );
}

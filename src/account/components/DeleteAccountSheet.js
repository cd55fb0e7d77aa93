import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { AppText } from '../../ui/AppText.js';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { ModalSheet } from '../../ui/Sheet.js';
import { FieldError } from '../../ui/TextField.js';
import { colors } from '../../ui/theme.js';
import { useRequestForm } from '../../ui/useRequestForm.js';
import { deleteAccountSchema } from '../accountSchemas.js';
import { describeDeletionError } from '../describeAuthError.js';
import { PasswordField } from './PasswordField.js';

function DeleteAccountForm() {
  const { account } = useRuntime();
  const isOnline = useSelector(selectIsOnline);
  const form = useRequestForm({
    schema: deleteAccountSchema,
    initialValues: { password: '' },
    describeError: describeDeletionError,
    onSubmit: ({ password }) => account.deleteAccount(password),
  });
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-off-outline"
        title="You’re offline"
        message="Deleting your account needs a connection."
      />
    );
  }
  return (
    <>
      <PasswordField
        hint="To confirm that it’s you"
        returnKeyType="done"
        {...form.getFieldProps('password')}
      />
      <FieldError error={form.failureMessage} />
      <Button
        variant="danger"
        label="Delete my account"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

export function DeleteAccountSheet({ user, onClose }) {
  return (
    <ModalSheet title="Delete your account?" onClose={onClose}>
      <AppText color={colors.mutedText}>
        This permanently deletes {user.email} with its tracks, routes, waypoints, share links and
        posts, on this phone too, and takes you out of every circle. It can’t be undone.
      </AppText>
      <DeleteAccountForm />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </ModalSheet>
  );
}

import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../ui/EmptyState.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { selectUser } from './accountSlice.js';
import { CreateAccountForm, ResetPasswordForm, SignInForm } from './components/credentialForms.js';

const FORMS_BY_MODE = {
  signIn: SignInForm,
  createAccount: CreateAccountForm,
  resetPassword: ResetPasswordForm,
};

/** Returns to the calling screen as soon as a user is signed in, by whatever means. */
export function SignInScreen({ navigation }) {
  const { firebase } = useRuntime();
  const isSignedIn = useSelector(selectUser) !== null;
  const [step, setStep] = useState({ mode: 'signIn', email: '' });

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  if (!firebase) {
    return (
      <Screen title="Sign in">
        <EmptyState
          icon="account-off-outline"
          title="Accounts aren’t available"
          message="This version of Headland works without an account. Maps, recording and routes all work on this phone."
        />
      </Screen>
    );
  }
  const Form = FORMS_BY_MODE[step.mode];
  return (
    <Form initialEmail={step.email} onChangeMode={(mode, email) => setStep({ mode, email })} />
  );
}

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
  const [mode, setMode] = useState('signIn');
  const [draft, setDraft] = useState({ displayName: '', email: '' });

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
  function changeMode(nextMode, { displayName = draft.displayName, email }) {
    setDraft({ displayName, email });
    setMode(nextMode);
  }

  const Form = FORMS_BY_MODE[mode];
  return <Form draft={draft} onChangeMode={changeMode} />;
}

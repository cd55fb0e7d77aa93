import { sendPasswordResetEmail, signInWithEmailAndPassword } from 'firebase/auth';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { AppText } from '../../ui/AppText.js';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { DiscardGuard } from '../../ui/DiscardGuard.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { Screen } from '../../ui/Screen.js';
import { TextField } from '../../ui/TextField.js';
import { colors } from '../../ui/theme.js';
import { useRequestForm } from '../../ui/useRequestForm.js';
import {
  createAccountSchema,
  MIN_PASSWORD_LENGTH,
  resetPasswordSchema,
  signInSchema,
} from '../accountSchemas.js';
import { selectUser } from '../accountSlice.js';
import { describeAuthError } from '../describeAuthError.js';
import { DisplayNameField } from './DisplayNameField.js';
import { LandscapeBanner } from './LandscapeBanner.js';
import { PasswordField } from './PasswordField.js';

// Each form reports `onChangeMode(mode, values)`, so the typed address and name carry over.

function FormScreen({ title, introduction, submitLabel, form, status, children }) {
  const isSignedIn = useSelector(selectUser) !== null;
  const hasUnsentInput = !isSignedIn && !status && Object.values(form.values).some(Boolean);
  // The footer stays above the keyboard, and with it the outcome of a submission.
  const footer = (
    <>
      {form.failureMessage ? <Banner tone="danger" title={form.failureMessage} /> : status}
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <LandscapeBanner />
      <AppText color={colors.mutedText}>{introduction}</AppText>
      {children}
      <DiscardGuard isActive={hasUnsentInput} title="Leave without signing in?" />
    </Screen>
  );
}

function EmailField(props) {
  return (
    <TextField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      returnKeyType="next"
      {...props}
    />
  );
}

export function SignInForm({ draft, onChangeMode }) {
  const { firebase } = useRuntime();
  const passwordRef = useRef(null);
  const form = useRequestForm({
    describeError: describeAuthError,
    schema: signInSchema,
    initialValues: { email: draft.email, password: '' },
    onSubmit: ({ email, password }) => signInWithEmailAndPassword(firebase.auth, email, password),
  });
  return (
    <FormScreen
      title="Sign in"
      introduction="Your tracks on every phone, your circle on the map, and news from the trail."
      submitLabel="Sign in"
      form={form}
    >
      <EmailField
        onSubmitEditing={() => passwordRef.current.focus()}
        {...form.getFieldProps('email')}
      />
      <PasswordField
        ref={passwordRef}
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('password')}
      />
      <Button
        variant="link"
        isCompact
        label="Forgot your password?"
        onPress={() => onChangeMode('resetPassword', form.values)}
      />
      <Button
        variant="secondary"
        icon="account-plus-outline"
        label="Create an account"
        onPress={() => onChangeMode('createAccount', form.values)}
      />
    </FormScreen>
  );
}

export function CreateAccountForm({ draft, onChangeMode }) {
  const { account } = useRuntime();
  const emailRef = useRef(null);
  const passwordRef = useRef(null);
  const form = useRequestForm({
    describeError: describeAuthError,
    schema: createAccountSchema,
    initialValues: { displayName: draft.displayName, email: draft.email, password: '' },
    onSubmit: account.createAccount,
  });
  return (
    <FormScreen
      title="Create an account"
      introduction="It’s free. Your tracks stay private unless you share them."
      submitLabel="Create account"
      form={form}
    >
      <DisplayNameField
        returnKeyType="next"
        onSubmitEditing={() => emailRef.current.focus()}
        {...form.getFieldProps('displayName')}
      />
      <EmailField
        ref={emailRef}
        onSubmitEditing={() => passwordRef.current.focus()}
        {...form.getFieldProps('email')}
      />
      <PasswordField
        ref={passwordRef}
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('password')}
      />
      <Button
        variant="link"
        isCompact
        label="I already have an account"
        onPress={() => onChangeMode('signIn', form.values)}
      />
    </FormScreen>
  );
}

export function ResetPasswordForm({ draft, onChangeMode }) {
  const { firebase } = useRuntime();
  const [recipient, setRecipient] = useState(null);
  const form = useRequestForm({
    describeError: describeAuthError,
    schema: resetPasswordSchema,
    initialValues: { email: draft.email },
    async onSubmit({ email }) {
      try {
        await sendPasswordResetEmail(firebase.auth, email);
      } catch (error) {
        // The response must not reveal whether `email` has an account.
        if (error.code !== 'auth/user-not-found') throw error;
      }
      setRecipient(email);
    },
  });
  const status = recipient && (
    <Banner
      tone="success"
      icon="email-check-outline"
      title="Check your email"
      message={`If ${recipient} has an account, a link is on its way.`}
    />
  );
  return (
    <FormScreen
      title="Reset your password"
      introduction="We’ll email you a link to choose a new password."
      submitLabel={recipient ? 'Send again' : 'Send reset link'}
      form={form}
      status={status}
    >
      <EmailField
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('email')}
      />
      <Button
        variant="link"
        isCompact
        label="Back to sign in"
        onPress={() => onChangeMode('signIn', form.values)}
      />
    </FormScreen>
  );
}

import { sendPasswordResetEmail, signInWithEmailAndPassword } from 'firebase/auth';
import { useRef, useState } from 'react';
import { AppText } from '../../ui/AppText.js';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { Screen } from '../../ui/Screen.js';
import { TextField } from '../../ui/TextField.js';
import { colors } from '../../ui/theme.js';
import {
  createAccountSchema,
  MIN_PASSWORD_LENGTH,
  resetPasswordSchema,
  signInSchema,
} from '../accountSchemas.js';
import { useAccountForm } from '../useAccountForm.js';
import { DisplayNameField } from './DisplayNameField.js';
import { LandscapeBanner } from './LandscapeBanner.js';
import { PasswordField } from './PasswordField.js';

// Each form reports `onChangeMode(mode, email)`, so the typed address carries over.

function FormScreen({ title, introduction, submitLabel, form, status, children }) {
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

export function SignInForm({ initialEmail, onChangeMode }) {
  const { firebase } = useRuntime();
  const passwordRef = useRef(null);
  const form = useAccountForm({
    schema: signInSchema,
    initialValues: { email: initialEmail, password: '' },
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
        onPress={() => onChangeMode('resetPassword', form.values.email)}
      />
      <Button
        variant="secondary"
        icon="account-plus-outline"
        label="Create an account"
        onPress={() => onChangeMode('createAccount', form.values.email)}
      />
    </FormScreen>
  );
}

export function CreateAccountForm({ initialEmail, onChangeMode }) {
  const { account } = useRuntime();
  const emailRef = useRef(null);
  const passwordRef = useRef(null);
  const form = useAccountForm({
    schema: createAccountSchema,
    initialValues: { displayName: '', email: initialEmail, password: '' },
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
        onPress={() => onChangeMode('signIn', form.values.email)}
      />
    </FormScreen>
  );
}

export function ResetPasswordForm({ initialEmail, onChangeMode }) {
  const { firebase } = useRuntime();
  const [recipient, setRecipient] = useState(null);
  const form = useAccountForm({
    schema: resetPasswordSchema,
    initialValues: { email: initialEmail },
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
        onPress={() => onChangeMode('signIn', form.values.email)}
      />
    </FormScreen>
  );
}

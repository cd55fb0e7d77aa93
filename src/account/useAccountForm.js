import { useState } from 'react';
import { useForm } from '../ui/useForm.js';
import { describeAuthError } from './describeAuthError.js';

/** `useForm` with a `failureMessage`, which `describeError` derives from a rejected `onSubmit`. */
export function useAccountForm({ onSubmit, describeError = describeAuthError, ...options }) {
  const [failureMessage, setFailureMessage] = useState(null);

  async function submitValues(values) {
    setFailureMessage(null);
    try {
      await onSubmit(values);
    } catch (error) {
      console.warn('Account request failed', error);
      setFailureMessage(describeError(error));
    }
  }

  return { ...useForm({ ...options, onSubmit: submitValues }), failureMessage };
}

import { useState } from 'react';
import { useForm } from './useForm.js';

/**
 * `useForm` with a `failureMessage`, which `describeError` derives from a rejected `onSubmit`.
 * The next edit or submission clears it.
 */
export function useRequestForm({ onSubmit, describeError, ...options }) {
  const [failureMessage, setFailureMessage] = useState(null);

  async function submitValues(values) {
    setFailureMessage(null);
    try {
      await onSubmit(values);
    } catch (error) {
      console.warn('Submitting a form failed', error);
      setFailureMessage(describeError(error));
    }
  }

  const form = useForm({ ...options, onSubmit: submitValues });

  function setValue(field, value) {
    setFailureMessage(null);
    form.setValue(field, value);
  }

  function getFieldProps(field) {
    return { ...form.getFieldProps(field), onChangeText: (text) => setValue(field, text) };
  }

  return { ...form, setValue, getFieldProps, failureMessage };
}

import { useState } from 'react';
import { ValidationError } from 'yup';

function listErrors(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]).reverse());
  }
}

/**
 * Form state validated by a yup object `schema`. Errors appear after the first submit and then
 * update while typing. `onSubmit` receives the cast values and reports its own failures.
 */
export function useForm({ schema, initialValues, onSubmit }) {
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const errors = hasSubmitted ? listErrors(schema, values) : {};

  function setValue(field, value) {
    setValues((currentValues) => ({ ...currentValues, [field]: value }));
  }

  async function submitForm() {
    setHasSubmitted(true);
    if (isSubmitting || !schema.isValidSync(values)) return;
    setIsSubmitting(true);
    try {
      await onSubmit(schema.cast(values));
    } finally {
      setIsSubmitting(false);
    }
  }

  function getFieldProps(field) {
    return {
      value: values[field],
      error: errors[field],
      onChangeText: (text) => setValue(field, text),
    };
  }

  return { values, errors, isSubmitting, setValue, getFieldProps, submitForm };
}

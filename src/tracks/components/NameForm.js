import { object } from 'yup';
import { Button } from '../../ui/Button.js';
import { TextField } from '../../ui/TextField.js';
import { useForm } from '../../ui/useForm.js';
import { MAX_NAME_LENGTH, nameSchema } from '../recordSchema.js';

const SCHEMA = object({ name: nameSchema });

/** A name field and its button. `onSubmit(name)` is awaited and reports its own failures. */
export function NameForm({ initialName, submitLabel = 'Save', onSubmit }) {
  const { isSubmitting, getFieldProps, submitForm } = useForm({
    schema: SCHEMA,
    initialValues: { name: initialName },
    onSubmit: ({ name }) => onSubmit(name),
  });
  return (
    <>
      <TextField
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
        {...getFieldProps('name')}
      />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}

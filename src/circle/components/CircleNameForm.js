import { object } from 'yup';
import { circleNameSchema } from '../../../functions/circle/circleSchemas.js';
import { Button } from '../../ui/Button.js';
import { TextField } from '../../ui/TextField.js';
import { useForm } from '../../ui/useForm.js';

const FORM_SCHEMA = object({ name: circleNameSchema });

/** `onSubmit` receives `{ name }`. `children` appear between the field and the button. */
export function CircleNameForm({ initialName, submitLabel, onSubmit, children }) {
  const { getFieldProps, isSubmitting, submitForm } = useForm({
    schema: FORM_SCHEMA,
    initialValues: { name: initialName },
    onSubmit,
  });
  return (
    <>
      <TextField
        label="Circle name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
        {...getFieldProps('name')}
      />
      {children}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}

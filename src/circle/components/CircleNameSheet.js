import { object } from 'yup';
import { circleNameSchema } from '../../../functions/circle/circleSchemas.js';
import { Button } from '../../ui/Button.js';
import { FormSheet } from '../../ui/FormSheet.js';
import { FieldError, TextField } from '../../ui/TextField.js';
import { describeCircleError } from '../circleMessages.js';

const FORM_SCHEMA = object({ name: circleNameSchema });

/** `children` appear between the field and the button. Other props go to FormSheet. */
export function CircleNameSheet({ initialName, submitLabel, children, ...sheetProps }) {
  return (
    <FormSheet
      {...sheetProps}
      schema={FORM_SCHEMA}
      initialValues={{ name: initialName }}
      describeError={describeCircleError}
    >
      {({ getFieldProps, failureMessage, isSubmitting, submitForm }) => (
        <>
          <TextField
            label="Circle name"
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={submitForm}
            {...getFieldProps('name')}
          />
          {children}
          <FieldError error={failureMessage} />
          <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
        </>
      )}
    </FormSheet>
  );
}

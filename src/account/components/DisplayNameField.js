import { TextField } from '../../ui/TextField.js';
import { MAX_DISPLAY_NAME_LENGTH } from '../accountSchemas.js';

export function DisplayNameField(props) {
  return (
    <TextField
      label="Your name"
      hint="Shown to your circle and on posts"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}

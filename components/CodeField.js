// A text field for an emailed code. It has no `maxLength`, which would truncate a code pasted with spaces.
import { strings } from '../locales';
import TextField from './TextField';

export default function CodeField(fieldProps) {
  return (
    <TextField
      label={strings.signIn.code}
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...fieldProps}
    />
  );
}

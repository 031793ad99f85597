// A text field for an email address.
import { strings } from '../locales';
import TextField from './TextField';

export default function EmailField(fieldProps) {
  return (
    <TextField
      label={strings.signIn.email}
      placeholder={strings.signIn.emailPlaceholder}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

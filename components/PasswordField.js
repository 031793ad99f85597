// A password field with a visibility toggle. With `isNew`, password managers offer to generate the password.
import { useState } from 'react';

import { strings } from '../locales';
import IconButton from './IconButton';
import TextField from './TextField';

export default function PasswordField({ isNew = false, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      label={strings.signIn.password}
      placeholder={isNew ? strings.signIn.newPasswordPlaceholder : undefined}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color="mutedText"
          label={isVisible ? strings.signIn.hidePassword : strings.signIn.showPassword}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

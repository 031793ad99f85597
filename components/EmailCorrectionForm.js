// A form that replaces a mistyped, unverified email address.
import { StyleSheet, View } from 'react-native';

import { useRequestForm } from '../hooks/useRequestForm';
import { strings } from '../locales';
import { emailFormSchema } from '../utils/accountSchemas';
import Button from './Button';
import EmailField from './EmailField';
import FieldError from './FieldError';

export default function EmailCorrectionForm({ initialEmail, onSubmit, onCancel }) {
  const form = useRequestForm({
    schema: emailFormSchema,
    initialValues: { email: initialEmail },
    onSubmit: ({ email }) => onSubmit(email),
  });

  return (
    <View style={styles.form}>
      <EmailField
        {...form.getFieldProps('email')}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FieldError message={form.formError} />
      <Button label={strings.signIn.sendCode} isBusy={form.isSubmitting} onPress={form.submit} />
      <Button variant="plain" isCompact label={strings.common.back} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
});

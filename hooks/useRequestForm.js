// The state of a small form that validates its fields and submits them in one request.
import { useState } from 'react';

import { getErrorMessage } from '../utils/getErrorMessage';
import { validateForm } from '../utils/validateForm';
import { useAsyncAction } from './useAsyncAction';

const FIELD_BY_ERROR_CODE = {
  email_taken: 'email',
  own_email: 'email',
  invalid_code: 'code',
  invalid_credentials: 'password',
};

/** `onSubmit` gets the parsed values. `formError` is the message of a failure that concerns no single field. */
export function useRequestForm({ schema, initialValues, onSubmit }) {
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});

  async function validateAndSubmit() {
    const result = validateForm(schema, values);
    setErrors(result.errors);
    if (result.values) await onSubmit(result.values);
  }

  function showRequestError(error) {
    setErrors({ [FIELD_BY_ERROR_CODE[error.code] ?? 'form']: getErrorMessage(error) });
  }

  const [submit, isSubmitting] = useAsyncAction(validateAndSubmit, showRequestError);

  function setValue(field, value) {
    setValues((previous) => ({ ...previous, [field]: value }));
    setErrors((previous) => ({ ...previous, [field]: undefined, form: undefined }));
  }

  function getFieldProps(field) {
    return { value: values[field], error: errors[field], onChangeText: (text) => setValue(field, text) };
  }

  return {
    values,
    formError: errors.form,
    isSubmitting,
    getFieldProps,
    setValue,
    clearErrors: () => setErrors({}),
    submit,
  };
}

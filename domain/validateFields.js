// Applies an object schema to form input and reports one error code per invalid field.

function getErrorCode(issue) {
  if (issue.origin !== 'string') return 'invalid';
  if (issue.code === 'too_big') return 'tooLong';
  if (issue.code === 'too_small') return issue.minimum === 1 ? 'required' : 'tooShort';
  return 'invalid';
}

/**
 * Returns `{ values }` for valid `input`, and otherwise `{ errors }`, which maps each invalid field to
 * 'required', 'tooShort', 'tooLong' or 'invalid'.
 */
export function validateFields(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return { values: result.data };

  const errors = {};
  for (const issue of result.error.issues) errors[issue.path[0]] ??= getErrorCode(issue);
  return { errors };
}

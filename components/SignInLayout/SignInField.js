// Renders the text field `component` in the sign-in colors.
import { useSignInPalette } from '../../hooks/useSignInPalette';

export default function SignInField({ component: Field, ...fieldProps }) {
  return <Field paletteOverrides={useSignInPalette().field} {...fieldProps} />;
}

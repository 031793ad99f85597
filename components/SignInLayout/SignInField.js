// Renders the text field `component` in the sign-in colours.
import { useSignInPalette } from '../../hooks/useSignInPalette';

export default function SignInField({ component: Field, ...fieldProps }) {
  return <Field paletteOverrides={useSignInPalette().field} {...fieldProps} />;
}

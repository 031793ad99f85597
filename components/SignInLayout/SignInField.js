// Renders the text field `component` in the sign-in colours, and keeps it above the keyboard while it is focused.
import { useInputFocus } from '../../hooks/useInputFocus';
import { useSignInPalette } from '../../hooks/useSignInPalette';
import ScrollTarget from '../ScrollTarget';

export default function SignInField({ component: Field, ...fieldProps }) {
  const palette = useSignInPalette();
  const { isFocused, focusHandlers } = useInputFocus();

  return (
    <ScrollTarget isFocused={isFocused}>
      <Field paletteOverrides={palette.field} {...focusHandlers} {...fieldProps} />
    </ScrollTarget>
  );
}

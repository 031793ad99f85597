// The glyph of a checkbox. The enclosing control carries the role and the checked state.
import Icon from './Icon';

export default function CheckMark({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={28}
      color={isSelected ? 'accent' : 'idleIcon'}
    />
  );
}

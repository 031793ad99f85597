// Completions of a partly typed item name: the user's own item names first, then the scanner's vocabulary.
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { ITEM_NAMES } from '../constants/itemNames';
import { selectActiveBoxes } from '../store';
import { buildNameIndex, findCompletions } from '../utils/itemNames';
import NameChips from './NameChips';

const selectNameIndex = createSelector([selectActiveBoxes], (boxes) => {
  const ownNames = boxes.flatMap((box) => box.items.map((item) => item.name));
  return buildNameIndex([...ownNames, ...ITEM_NAMES]);
});

export default function NameCompletions({ text, onSelect }) {
  const nameIndex = useSelector(selectNameIndex);
  return <NameChips names={findCompletions(nameIndex, text)} onSelect={onSelect} />;
}

// Holds the text of a list filter and applies it to `boxes`.
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectTermsById } from '../store';
import { filterBoxes } from '../utils/search/filterBoxes';

export function useBoxFilter(boxes) {
  const termsById = useSelector(selectTermsById);
  const [filterText, setFilterText] = useState('');
  const filteredBoxes = useMemo(
    () => filterBoxes(boxes, termsById, filterText),
    [boxes, termsById, filterText],
  );
  return { filterText, setFilterText, filteredBoxes };
}

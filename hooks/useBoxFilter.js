// Holds the text of a list filter and applies it to `boxes`.
import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectTermsById } from '../store';
import { filterBoxes } from '../utils/filterBoxes';

/** `filteredBoxes` follows `filterText` in a background render, so a long list never delays typing. */
export function useBoxFilter(boxes) {
  const termsById = useSelector(selectTermsById);
  const [filterText, setFilterText] = useState('');
  const deferredText = useDeferredValue(filterText);
  const filteredBoxes = useMemo(
    () => filterBoxes(boxes, termsById, deferredText),
    [boxes, termsById, deferredText],
  );
  return { filterText, setFilterText, filteredBoxes };
}

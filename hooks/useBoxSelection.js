// The boxes that can be labeled, and those of them that are selected.
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectActiveBoxes } from '../store';
import { sortBoxes, sortBoxesByNumber } from '../utils/sortBoxes';

/** `boxes` lists the newest first, as those still need labels. `selectedBoxes` is in print order, by number. */
export function useBoxSelection(initialBoxId) {
  const activeBoxes = useSelector(selectActiveBoxes);
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialBoxId ? [initialBoxId] : []));

  const boxes = useMemo(() => sortBoxes(activeBoxes, 'newest'), [activeBoxes]);
  const selectedBoxes = useMemo(
    () => sortBoxesByNumber(boxes.filter((box) => selectedIds.has(box.id))),
    [boxes, selectedIds],
  );

  const toggleBox = useCallback((boxId) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(boxId)) nextIds.delete(boxId);
      else nextIds.add(boxId);
      return nextIds;
    });
  }, []);

  return {
    boxes,
    selectedIds,
    selectedBoxes,
    toggleBox,
    selectAll: () => setSelectedIds(new Set(boxes.map((box) => box.id))),
    deselectAll: () => setSelectedIds(new Set()),
  };
}

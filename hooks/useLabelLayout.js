// Lays out `boxes` in the device's remembered label format, from the chosen first slot.
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { DEFAULT_FORMAT_IDS, LABEL_FORMATS_BY_ID } from '../constants/LabelFormats';
import { selectLabelFormatId, setLabelFormatId } from '../store';
import { buildLabelTemplate } from '../utils/labels/buildLabelTemplate';
import { paginateLabels } from '../utils/labels/paginateLabels';
import { useToast } from './useToast';

export function useLabelLayout(boxes) {
  const dispatch = useDispatch();
  const { showError } = useToast();
  const formatId = useSelector(selectLabelFormatId);
  const [firstSlotIndexByFormatId, setFirstSlotIndexByFormatId] = useState({});

  const format = LABEL_FORMATS_BY_ID[formatId] ?? LABEL_FORMATS_BY_ID[DEFAULT_FORMAT_IDS.sheet];
  const template = useMemo(() => buildLabelTemplate(format), [format]);
  const firstSlotIndex = firstSlotIndexByFormatId[format.id] ?? 0;

  return {
    format,
    template,
    firstSlotIndex,
    pages: paginateLabels(boxes, template.slots, firstSlotIndex),
    setFirstSlotIndex: (slotIndex) => setFirstSlotIndexByFormatId({ [format.id]: slotIndex }),
    changeFormat: (nextFormatId) => dispatch(setLabelFormatId(nextFormatId)).catch(showError),
  };
}

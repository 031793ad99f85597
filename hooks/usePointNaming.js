// Names the object at a point of the shown photo and adds its row. `editor` comes from useReviewEditor.
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { containsPoint } from '../domain/boundingBoxes';
import { strings } from '../locales';
import { playLightHaptic } from '../services/hapticFeedback';
import { fetchSuggestions } from '../store/reviewThunks';
import { describeScanProblem } from '../utils/review/describeScanProblem';
import { createRegionAround } from '../utils/review/regions';
import { findRowByName, findRowForSameObject, mergePointResult } from '../utils/review/reviewState';
import { useToast } from './useToast';

/** Points are named in turn. `pendingPoints` holds `{ photoId, x, y }` for each that awaits its name. */
export function usePointNaming(editor) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const [pendingPoints, setPendingPoints] = useState([]);
  const [currentPoint] = pendingPoints;
  const { notNamed, formatAlreadyListed, typeName, formatCounted, changeName } = strings.suggestions.point;

  function addManualRowAt(point) {
    editor.addManualRow([{ ...createRegionAround(point), photoId: point.photoId }]);
  }

  function showManualEntryToast(point, title) {
    showToast({
      title,
      tone: 'neutral',
      action: { label: typeName, onPress: () => addManualRowAt(point) },
    });
  }

  // A misnamed object would raise the quantity of another row, where renaming cannot correct it.
  function showMergedToast(point, previousRow) {
    function undoMerge() {
      const { id, quantity, isLikely, isSelected, regions, countsByPhotoId } = previousRow;
      editor.changeRow(id, { quantity, isLikely, isSelected, regions, countsByPhotoId });
      addManualRowAt(point);
    }

    showToast({
      title: formatCounted(previousRow.name),
      action: { label: changeName, onPress: undoMerge },
    });
  }

  function addSuggestion(point, suggestion) {
    const listedRow = findRowForSameObject(editor.rows, point.photoId, suggestion);
    if (listedRow) {
      editor.highlightRow(listedRow);
      showManualEntryToast(point, formatAlreadyListed(listedRow.name));
      return;
    }

    const sameNameRow = findRowByName(editor.rows, suggestion.name);
    editor.changeReview((review) => mergePointResult(review, point.photoId, suggestion));
    editor.highlightRow({ id: sameNameRow?.id ?? suggestion.id });
    if (sameNameRow) showMergedToast(point, sameNameRow);
  }

  const handlePointResult = useEffectEvent((point, { suggestion, error }) => {
    setPendingPoints((points) => points.slice(1));
    if (error) {
      showManualEntryToast(point, describeScanProblem({ status: 'failed', errorCode: error.code }).title);
    } else if (suggestion) addSuggestion(point, suggestion);
    else showManualEntryToast(point, notNamed);
  });

  useEffect(() => {
    if (!currentPoint) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    dispatch(fetchSuggestions({ photoId: currentPoint.photoId, point: currentPoint, signal })).then(
      ([suggestion]) => !signal.aborted && handlePointResult(currentPoint, { suggestion }),
      (error) => !signal.aborted && handlePointResult(currentPoint, { error }),
    );
    return () => controller.abort();
  }, [dispatch, currentPoint]);

  function namePoint(point) {
    const isRepeat = pendingPoints.some((pendingPoint) =>
      containsPoint(createRegionAround(pendingPoint), point),
    );
    if (isRepeat) return;
    playLightHaptic();
    setPendingPoints((points) => [...points, { ...point, photoId: editor.shownPhoto.id }]);
  }

  return { pendingPoints, namePoint };
}

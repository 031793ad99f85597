// Names the object at a point of the shown photo and adds its row. `editor` comes from useReviewEditor.
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { strings } from '../locales';
import { playLightHaptic } from '../services/haptics';
import { fetchSuggestions } from '../store/reviewThunks';
import { describeScanProblem } from '../utils/review/describeScanProblem';
import { containsPoint, createRegionAround } from '../utils/review/regions';
import { findRowForSameObject, getMergedRowId, mergePointResult } from '../utils/review/reviewState';
import { useToast } from './useToast';

/** Points are named in turn. `pendingPoints` holds `{ photoId, x, y }` for each that awaits its name. */
export function usePointNaming(editor) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const [pendingPoints, setPendingPoints] = useState([]);
  const [currentPoint] = pendingPoints;
  const { notNamed, formatAlreadyListed, typeName } = strings.suggestions.point;

  function offerTyping(point, title) {
    const region = { ...createRegionAround(point), photoId: point.photoId };
    showToast({
      title,
      tone: 'neutral',
      action: { label: typeName, onPress: () => editor.addTypedRow([region]) },
    });
  }

  function addSuggestion(point, suggestion) {
    const listedRow = findRowForSameObject(editor.rows, point.photoId, suggestion);
    if (listedRow) {
      editor.highlightRow(listedRow);
      offerTyping(point, formatAlreadyListed(listedRow.name));
      return;
    }
    editor.changeReview((review) => mergePointResult(review, point.photoId, suggestion));
    editor.highlightRow({ id: getMergedRowId(editor.rows, suggestion) });
  }

  const finishPoint = useEffectEvent((point, { suggestion, error }) => {
    setPendingPoints((points) => points.slice(1));
    if (error) offerTyping(point, describeScanProblem({ status: 'failed', errorCode: error.code }).title);
    else if (suggestion) addSuggestion(point, suggestion);
    else offerTyping(point, notNamed);
  });

  useEffect(() => {
    if (!currentPoint) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    dispatch(fetchSuggestions({ photoId: currentPoint.photoId, point: currentPoint, signal })).then(
      ([suggestion]) => !signal.aborted && finishPoint(currentPoint, { suggestion }),
      (error) => !signal.aborted && finishPoint(currentPoint, { error }),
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

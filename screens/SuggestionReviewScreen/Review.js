// The body of the review: photo, rows and the confirm button. The photo stays in view while the rows scroll,
// unless the window is short or the keyboard is visible.
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AutoScrollView from '../../components/AutoScrollView';
import Button from '../../components/Button';
import ScrollTarget from '../../components/ScrollTarget';
import StickyFooter from '../../components/StickyFooter';
import { GUTTER } from '../../constants/Metrics';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { usePalette } from '../../hooks/usePalette';
import { usePendingScan } from '../../hooks/usePendingScan';
import { usePointNaming } from '../../hooks/usePointNaming';
import { useReviewConfirmation } from '../../hooks/useReviewConfirmation';
import { useReviewEditor } from '../../hooks/useReviewEditor';
import { strings } from '../../locales';
import { getConfirmLabel } from '../../utils/review/getConfirmLabel';
import PhotoPanel from './PhotoPanel';
import SkeletonRows from './SkeletonRows';
import SuggestionList from './SuggestionList';

// The window height, in units of the font scale, from which the photo is pinned.
const MIN_PINNED_LAYOUT_HEIGHT = 660;

export default function Review({ review, boxItems, destination }) {
  const palette = usePalette();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isScanning = usePendingScan(review);
  const editor = useReviewEditor(review, boxItems);
  const { pendingPoints, namePoint } = usePointNaming(editor);
  const { changes, errorsByRowId, confirmReview, isConfirming } = useReviewConfirmation(editor, destination);
  const isPhotoPinned = height / fontScale >= MIN_PINNED_LAYOUT_HEIGHT;
  const [isPhotoEnlarged, setIsPhotoEnlarged] = useState(false);

  const isFirstScan = isScanning && editor.rows.length === 0;
  const confirmLabel = isFirstScan ? strings.suggestions.confirm.pending : getConfirmLabel(changes);
  const hasItemChanges = changes.addedItems.length + changes.updatedItems.length > 0;

  const photoRevealRequest = editor.highlight?.shouldRevealPhoto ? editor.highlight : isScanning;
  const photoPanel = (
    <PhotoPanel
      editor={editor}
      pendingPoints={pendingPoints}
      isEnlarged={isPhotoEnlarged}
      onNamePoint={namePoint}
      onToggleSize={() => setIsPhotoEnlarged(!isPhotoEnlarged)}
    />
  );

  return (
    <>
      {isPhotoPinned && (
        <View
          style={[
            styles.pinnedPhoto,
            { borderBottomColor: palette.border },
            isKeyboardVisible && styles.hidden,
          ]}
        >
          {photoPanel}
        </View>
      )}
      <AutoScrollView contentStyle={styles.content}>
        {!isPhotoPinned && <ScrollTarget revealRequest={photoRevealRequest}>{photoPanel}</ScrollTarget>}
        {isFirstScan ? (
          <SkeletonRows />
        ) : (
          <SuggestionList editor={editor} destination={destination} errorsByRowId={errorsByRowId} />
        )}
      </AutoScrollView>
      <StickyFooter>
        <Button
          variant={isFirstScan || hasItemChanges ? 'primary' : 'secondary'}
          label={confirmLabel}
          isDisabled={isScanning || pendingPoints.length > 0}
          isBusy={isConfirming}
          onPress={confirmReview}
        />
      </StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({
  pinnedPhoto: { paddingHorizontal: GUTTER, borderBottomWidth: StyleSheet.hairlineWidth },
  hidden: { display: 'none' },
  content: { paddingTop: 0, gap: 0 },
});

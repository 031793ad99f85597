// The preview of a label document, one page at a time, so that its cost does not grow with the box count.
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { GUTTER } from '../../constants/Metrics';
import { strings } from '../../locales';
import RollPreview from './RollPreview';
import SheetPreview from './SheetPreview';

const MAX_PREVIEW_WIDTH = 480;

export default function PagedPreview({ kind, template, pages, onFirstSlotChange }) {
  const messages = strings.labels.preview;
  const width = Math.min(useWindowDimensions().width - 2 * GUTTER, MAX_PREVIEW_WIDTH);
  const [requestedPageIndex, setPageIndex] = useState(0);
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const labels = pages[pageIndex];

  return (
    <View style={styles.preview}>
      {pages.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            color="accentText"
            label={messages.previousPage}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <AppText variant="secondaryStrong" style={styles.position}>
            {messages.formatPosition(pageIndex + 1, pages.length)}
          </AppText>
          <IconButton
            icon="chevron-forward"
            color="accentText"
            label={messages.nextPage}
            isDisabled={pageIndex === pages.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </View>
      )}
      {kind === 'sheet' ? (
        <SheetPreview
          labels={labels}
          template={template}
          width={width}
          onSlotPress={pageIndex === 0 ? onFirstSlotChange : undefined}
        />
      ) : (
        <RollPreview box={labels[0].box} template={template} width={width} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
  pager: { marginTop: -8, marginBottom: 4, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  position: { flex: 1, textAlign: 'center' },
});

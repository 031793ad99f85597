// One thermal label, in its reading orientation.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/Metrics';
import { PAPER_PALETTE } from '../../constants/PaperPalette';
import { strings } from '../../locales';
import LabelPreview from './LabelPreview';

const BACKING_PADDING = 12;

export default function RollPreview({ box, template, width }) {
  const scale = (width - 2 * BACKING_PADDING) / Math.max(template.label.width, template.label.height);
  return (
    <View style={styles.backing}>
      <View accessible role="img" aria-label={strings.labels.preview.formatBoxName(box)} style={styles.label}>
        <LabelPreview box={box} template={template} scale={scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { padding: BACKING_PADDING, borderRadius: RADIUS.section, backgroundColor: PAPER_PALETTE.backing },
  label: {
    borderRadius: RADIUS.thumbnail,
    backgroundColor: PAPER_PALETTE.label,
    boxShadow: `0 0 1px ${PAPER_PALETTE.ink}`,
  },
});

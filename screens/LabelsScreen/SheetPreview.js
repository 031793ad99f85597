// One sheet of labels. With `onSlotPress`, each slot is a button.
import { Pressable, StyleSheet, View } from 'react-native';

import { RADIUS, SHADOW } from '../../constants/Metrics';
import { PAPER_PALETTE } from '../../constants/PaperPalette';
import { strings } from '../../locales';
import LabelPreview from './LabelPreview';

export default function SheetPreview({ labels, template, width, onSlotPress }) {
  const { page, label, slots } = template;
  const scale = width / page.width;
  const firstSlotIndex = slots.indexOf(labels[0].slot);

  return (
    <View style={[styles.sheet, { width, height: page.height * scale }]}>
      {slots.map(({ x, y }, slotIndex) => {
        const box = labels[slotIndex - firstSlotIndex]?.box;
        return (
          // The box id as key keeps a moved label's QR code from being encoded again.
          <View
            key={box?.id ?? slotIndex}
            style={[
              styles.slot,
              slotIndex < firstSlotIndex && styles.usedSlot,
              { left: x * scale, top: y * scale, width: label.width * scale, height: label.height * scale },
            ]}
          >
            {box && <LabelPreview box={box} template={template} scale={scale} />}
            <Pressable
              role={onSlotPress ? 'button' : 'img'}
              aria-label={strings.labels.preview.formatSlotName(slotIndex + 1, box)}
              onPress={() => onSlotPress?.(slotIndex)}
              style={({ pressed }) => [StyleSheet.absoluteFill, pressed && onSlotPress && styles.pressedSlot]}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: RADIUS.badge, backgroundColor: PAPER_PALETTE.backing, boxShadow: SHADOW.listCard },
  slot: {
    position: 'absolute',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: PAPER_PALETTE.outline,
    borderRadius: 4,
    backgroundColor: PAPER_PALETTE.label,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressedSlot: { backgroundColor: PAPER_PALETTE.pressedTint },
  usedSlot: { borderStyle: 'dashed', backgroundColor: PAPER_PALETTE.backing },
});

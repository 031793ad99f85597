// One label as it will be printed. `scale` is in dp per point.
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { PAPER_PALETTE } from '../../constants/PaperPalette';
import { formatQrPayload } from '../../domain/qrPayload';
import { LINE_HEIGHT } from '../../utils/labels/fitText';
import { layOutLabelText } from '../../utils/labels/layOutLabelText';

// The lines are native text, because react-native-svg draws glyphs one by one on Android, which breaks Arabic.
function LabelPreview({ box, template: { label, code, textArea }, scale }) {
  const textAreaStyle = {
    left: textArea.x * scale,
    width: textArea.width * scale,
    textAlign: textArea.anchor === 'middle' ? 'center' : 'left',
  };

  return (
    <View aria-hidden style={{ width: label.width * scale, height: label.height * scale }}>
      <View style={[styles.code, { left: code.x * scale, top: code.y * scale }]}>
        <QRCode
          value={formatQrPayload(box.id)}
          ecl={code.errorCorrectionLevel}
          size={Math.round(code.size * scale)}
        />
      </View>
      {layOutLabelText(box, textArea).map(({ text, top, fontSize }) => (
        <Text
          key={top}
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.line,
            textAreaStyle,
            { top: top * scale, fontSize: fontSize * scale, lineHeight: fontSize * LINE_HEIGHT * scale },
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

export default memo(LabelPreview);

const styles = StyleSheet.create({
  code: { position: 'absolute' },
  line: { position: 'absolute', color: PAPER_PALETTE.ink, fontFamily: 'Helvetica', fontWeight: 'bold' },
});

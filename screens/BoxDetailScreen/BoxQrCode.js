// The box's QR code, black on white in both color schemes so that another device can scan it.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { RADIUS } from '../../constants/Metrics';
import { formatQrPayload } from '../../domain/qrPayload';
import { strings } from '../../locales';

const CODE_SIZE = 198;
// The standard's four modules, of a symbol that is 33 modules wide.
const QUIET_ZONE = (4 * CODE_SIZE) / 33;

function BoxQrCode({ boxId }) {
  return (
    <Card title={strings.boxDetail.label}>
      <View
        testID="box-qr-code"
        accessible
        role="img"
        aria-label={strings.boxDetail.qrCode}
        style={styles.code}
      >
        <QRCode
          value={formatQrPayload(boxId)}
          size={CODE_SIZE}
          quietZone={QUIET_ZONE}
          ecl="M"
          color="black"
          backgroundColor="white"
        />
      </View>
      <AppText variant="caption" color="mutedText" style={styles.hint}>
        {strings.boxDetail.qrCodeHint}
      </AppText>
    </Card>
  );
}

export default memo(BoxQrCode);

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: RADIUS.control, overflow: 'hidden' },
  hint: { textAlign: 'center' },
});

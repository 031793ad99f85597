// A row with a title, a subtitle and optional `leading` and `trailing` elements. With `onPress` it is a button.
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/Metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  style,
  ...rowProps
}) {
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress !== undefined && trailing === undefined;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...rowProps}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={20} color="idleIcon" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});

// A compact notice that is one button.
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/Metrics';
import { TONES } from '../../constants/Tones';
import { usePalette } from '../../hooks/usePalette';
import Icon from '../Icon';
import ListRow from '../ListRow';

export default function NoticeButton({ tone, icon = TONES[tone].icon, ...rowProps }) {
  const backgroundColor = usePalette()[TONES[tone].background];
  return (
    <ListRow
      leading={<Icon name={icon} color={TONES[tone].foreground} />}
      style={[styles.notice, { backgroundColor }]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.listCard },
});

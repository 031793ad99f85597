// A labeled date picker with its error below. `value` and `minimum` are `yyyy-MM-dd` text.
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import FieldError from '../../../components/FieldError';
import { MIN_TOUCH_SIZE } from '../../../constants/Metrics';
import DateInput from './DateInput';

export default function DateField({ label, value, minimum, error, onChange }) {
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText variant="label">{label}</AppText>
        <DateInput label={label} value={value} minimum={minimum} onChange={onChange} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});

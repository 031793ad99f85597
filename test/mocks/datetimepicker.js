// @react-native-community/datetimepicker: a view on iOS, and a dialog that a function call opens on Android.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

let androidDialogProps = null;

function assertValue(value) {
  if (!(value instanceof Date)) throw new Error('`value` prop must be an instance of Date object');
}

export default function DateTimePicker(props) {
  assertValue(props.value);
  return <View {...props} />;
}

export const DateTimePickerAndroid = {
  open(props) {
    if (Platform.OS !== 'android') {
      throw new Error(`DateTimePickerAndroid is not supported on ${Platform.OS}`);
    }
    assertValue(props.value);
    androidDialogProps = props;
  },
};

/** Test control: selects `date` in the field named `label`. Like the native pickers, it ignores a disabled day. */
export function selectDate(label, date) {
  const field = screen.getByLabelText(label);
  if (Platform.OS === 'android') fireEvent.press(field);
  const { minimumDate, onValueChange } = Platform.OS === 'android' ? androidDialogProps : field.props;
  if (date < minimumDate) return;
  act(() => {
    onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
  });
}

// The gradient button that submits a signed-out `form` (from useRequestForm), below that form's error.
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/Metrics';
import { PROMOTION_GRADIENT } from '../../constants/Palette';
import AppText from '../AppText';
import FieldError from '../FieldError';
import Icon from '../Icon';
import Spinner from '../Spinner';
import Touchable from '../Touchable';

export default function SubmitButton({ form, label }) {
  return (
    <>
      <FieldError message={form.formError} />
      <Touchable aria-label={label} aria-busy={form.isSubmitting} onPress={form.submit}>
        <LinearGradient colors={PROMOTION_GRADIENT} start={[0, 0]} end={[1, 0]} style={styles.button}>
          <AppText variant="bodyStrong" color="onFill" style={styles.label}>
            {label}
          </AppText>
          {form.isSubmitting ? (
            <Spinner color="onFill" />
          ) : (
            <Icon name="arrow-forward" size={20} color="onFill" />
          )}
        </LinearGradient>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    padding: 12,
    borderRadius: RADIUS.listCard,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});

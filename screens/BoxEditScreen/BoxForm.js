// The fields of a box, and the Save button.
import Button from '../../components/Button';
import StickyFooter from '../../components/StickyFooter';
import { useBoxForm } from '../../hooks/useBoxForm';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { strings } from '../../locales';
import BoxFields from './BoxFields';

// Most saves finish sooner, so a spinner would only flash.
const SPINNER_DELAY_MS = 200;

export default function BoxForm({ box, boxId, isNew }) {
  const { saveForm, isSaving, ...formState } = useBoxForm({ box, boxId, isNew });
  const isSaveSlow = useDebouncedValue(isSaving, SPINNER_DELAY_MS) && isSaving;

  return (
    <>
      <BoxFields boxId={boxId} isNew={isNew} isSaving={isSaving} {...formState} />
      <StickyFooter>
        <Button label={strings.common.save} isBusy={isSaveSlow} onPress={saveForm} />
      </StickyFooter>
    </>
  );
}

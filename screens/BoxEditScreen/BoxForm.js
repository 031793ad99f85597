// The fields of a box, and the Save button.
import Button from '../../components/Button';
import StickyFooter from '../../components/StickyFooter';
import { useBoxForm } from '../../hooks/useBoxForm';
import { strings } from '../../locales';
import BoxFields from './BoxFields';

export default function BoxForm({ box, boxId, isNew }) {
  const { saveForm, isSaving, ...formState } = useBoxForm({ box, boxId, isNew });

  return (
    <>
      <BoxFields boxId={boxId} isNew={isNew} isSaving={isSaving} {...formState} />
      <StickyFooter>
        <Button label={strings.common.save} isBusy={isSaving} onPress={saveForm} />
      </StickyFooter>
    </>
  );
}

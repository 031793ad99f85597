// Every field of a box, and the Save button.
import { StyleSheet } from 'react-native';

import AutoScrollView from '../../components/AutoScrollView';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import ProSection from '../../components/ProSection';
import ScrollTarget from '../../components/ScrollTarget';
import StickyFooter from '../../components/StickyFooter';
import TermPicker from '../../components/TermPicker';
import TextField from '../../components/TextField';
import { useBoxForm } from '../../hooks/useBoxForm';
import { useInputFocus } from '../../hooks/useInputFocus';
import { strings } from '../../locales';
import { addRecords, removeRecord, setFields } from '../../utils/boxForm';
import ItemsField from './ItemsField';
import PhotosField from './PhotosField';

export default function BoxForm({ box, boxId, isNew }) {
  const { values, errors, firstError, updateForm, saveForm, isSaving } = useBoxForm({ box, boxId, isNew });
  const notesFocus = useInputFocus();

  const createSetter = (field) => (value) => updateForm((form) => setFields(form, { [field]: value }));
  const createRemover = (collection) => (id) => updateForm((form) => removeRecord(form, collection, id));
  const getRevealRequest = (field) => firstError?.key === field && firstError;

  return (
    <>
      <AutoScrollView contentStyle={styles.content}>
        <ScrollTarget revealRequest={getRevealRequest('name')}>
          <TextField
            label={strings.boxEdit.name}
            placeholder={strings.boxEdit.namePlaceholder}
            value={values.name}
            error={errors.name}
            onChangeText={createSetter('name')}
            enterKeyHint="done"
          />
        </ScrollTarget>
        <ItemsField
          boxId={boxId}
          isNew={isNew}
          items={values.items}
          errors={errors}
          firstError={firstError}
          updateForm={updateForm}
        />
        <PhotosField boxId={boxId} isNew={isNew} photos={values.photos} onRemove={createRemover('photos')} />
        <TermPicker
          kind="location"
          ownerId={box.ownerId}
          value={values.locationId}
          onChange={createSetter('locationId')}
        />
        <TermPicker
          kind="category"
          ownerId={box.ownerId}
          value={values.categoryId}
          onChange={createSetter('categoryId')}
        />
        <ScrollTarget revealRequest={getRevealRequest('tagIds')} style={styles.tags}>
          <TermPicker
            kind="tag"
            ownerId={box.ownerId}
            value={values.tagIds}
            onChange={createSetter('tagIds')}
          />
          <FieldError message={errors.tagIds} />
        </ScrollTarget>
        <ScrollTarget isFocused={notesFocus.isFocused} revealRequest={getRevealRequest('notes')}>
          <TextField
            label={strings.boxEdit.notes}
            placeholder={strings.boxEdit.notesPlaceholder}
            value={values.notes ?? ''}
            error={errors.notes}
            onChangeText={createSetter('notes')}
            multiline
            {...notesFocus.focusHandlers}
          />
        </ScrollTarget>
        <ScrollTarget revealRequest={getRevealRequest('reminder')}>
          <ProSection
            boxId={boxId}
            role={box.role}
            reminder={values.reminder}
            reminderError={errors.reminder}
            onReminderChange={createSetter('reminder')}
            attachments={values.attachments}
            onAddAttachment={(attachment) =>
              updateForm((form) => addRecords(form, 'attachments', [attachment]))
            }
            onRemoveAttachment={createRemover('attachments')}
          />
        </ScrollTarget>
      </AutoScrollView>
      <StickyFooter>
        <Button label={strings.common.save} isBusy={isSaving} onPress={saveForm} />
      </StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
  tags: { gap: 8 },
});

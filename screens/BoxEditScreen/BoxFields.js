// Every field of a box.
import { memo, useCallback, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import AutoScrollView from '../../components/AutoScrollView';
import FieldError from '../../components/FieldError';
import ScrollTarget from '../../components/ScrollTarget';
import TextField from '../../components/TextField';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { strings } from '../../locales';
import { addRecords, removeRecord, setFields } from '../../utils/boxForm';
import ItemsField from './ItemsField';
import PhotosField from './PhotosField';
import ProSection from './ProSection';
import TermPicker from './TermPicker';

// With this many item rows, the rest of the form is below the screen's bottom edge.
const INITIAL_ROW_COUNT = 10;

// TermPicker is memoized, so a stable `onChange` keeps its chips from rendering on each keystroke.
function TermField({ kind, field, values, updateForm }) {
  const handleChange = useCallback(
    (value) => updateForm((form) => setFields(form, { [field]: value })),
    [field, updateForm],
  );
  return <TermPicker kind={kind} ownerId={values.ownerId} value={values[field]} onChange={handleChange} />;
}

function BoxFields({ boxId, isNew, values, errors, firstError, updateForm }) {
  const createSetter = (field) => (value) => updateForm((form) => setFields(form, { [field]: value }));
  const removeFormRecord = useDoubleTapGuard(
    useCallback((collection, id) => updateForm((form) => removeRecord(form, collection, id)), [updateForm]),
  );
  const getRevealRequest = (field) => firstError?.key === field && firstError;
  // Only the first render can be truncated, so the screen opens before its off-screen fields are drawn.
  const isTruncated = useDeferredValue(false, values.items.length >= INITIAL_ROW_COUNT);

  return (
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
        items={isTruncated ? values.items.slice(0, INITIAL_ROW_COUNT) : values.items}
        errors={errors}
        firstError={firstError}
        updateForm={updateForm}
        removeFormRecord={removeFormRecord}
      />
      {!isTruncated && (
        <>
          <PhotosField
            boxId={boxId}
            isNew={isNew}
            photos={values.photos}
            onRemove={(id) => removeFormRecord('photos', id)}
          />
          <TermField kind="location" field="locationId" values={values} updateForm={updateForm} />
          <TermField kind="category" field="categoryId" values={values} updateForm={updateForm} />
          <ScrollTarget revealRequest={getRevealRequest('tagIds')} style={styles.tags}>
            <TermField kind="tag" field="tagIds" values={values} updateForm={updateForm} />
            <FieldError message={errors.tagIds} />
          </ScrollTarget>
          <ScrollTarget revealRequest={getRevealRequest('notes')}>
            <TextField
              label={strings.boxEdit.notes}
              placeholder={strings.boxEdit.notesPlaceholder}
              value={values.notes ?? ''}
              error={errors.notes}
              onChangeText={createSetter('notes')}
              multiline
            />
          </ScrollTarget>
          <ScrollTarget revealRequest={getRevealRequest('reminder') || getRevealRequest('attachments')}>
            <ProSection
              boxId={boxId}
              role={values.role}
              reminder={values.reminder}
              reminderError={errors.reminder}
              onReminderChange={createSetter('reminder')}
              attachments={values.attachments}
              attachmentsError={errors.attachments}
              onAddAttachment={(attachment) =>
                updateForm((form) => addRecords(form, 'attachments', [attachment]))
              }
              onRemoveAttachment={(id) => removeFormRecord('attachments', id)}
            />
          </ScrollTarget>
        </>
      )}
    </AutoScrollView>
  );
}

// A save changes the box and then deletes the draft. The fields skip both renders, as the screen is about to close.
export default memo(BoxFields, (previousProps, nextProps) => nextProps.isSaving);

const styles = StyleSheet.create({
  content: { gap: 20 },
  tags: { gap: 8 },
});

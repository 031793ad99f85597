// The form of a category, location or tag, in a dialog.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { TAG_COLORS } from '../../constants/TermStyles';
import { termFieldsSchema } from '../../domain/schemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../locales';
import { selectTerms } from '../../store';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { validateForm } from '../../utils/validateForm';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Dialog from '../Dialog';
import TextField from '../TextField';
import ColorPicker from './ColorPicker';

function selectUnusedTagColor(state) {
  const usedColors = selectTerms(state, 'tag').map((tag) => tag.color);
  return Object.values(TAG_COLORS).find((color) => !usedColors.includes(color)) ?? TAG_COLORS.pink;
}

/**
 * Edits `term`, or a new term of `kind`. `onSubmit` receives valid fields and returns a promise. Only Cancel
 * discards the input: it is kept when a press on the scrim or the back button closes the dialog.
 */
export default function TermDialog({ isVisible, kind, term, onSubmit, onClose }) {
  const messages = strings.organize.kinds[kind];
  const unusedColor = useSelector(selectUnusedTagColor);
  const [edits, setEdits] = useState({});
  const [errorMessage, setErrorMessage] = useState();
  const name = edits.name ?? term?.name ?? '';
  const color = kind === 'tag' ? (edits.color ?? term?.color ?? unusedColor) : undefined;

  function updateEdits(nextEdits) {
    setEdits(nextEdits);
    setErrorMessage(undefined);
  }

  function resetAndClose() {
    updateEdits({});
    onClose();
  }

  const [submitForm, isSubmitting] = useAsyncAction(
    async () => {
      const { values, errors } = validateForm(termFieldsSchema, { name, color });
      setErrorMessage(errors.name);
      if (!values) return;
      await onSubmit(values);
      resetAndClose();
    },
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  return (
    <Dialog isVisible={isVisible} title={term ? messages.edit : messages.create} onClose={onClose}>
      <TextField
        label={strings.organize.nameLabel}
        placeholder={messages.placeholder}
        value={name}
        error={errorMessage}
        autoFocus
        enterKeyHint="done"
        onChangeText={(text) => updateEdits({ ...edits, name: text })}
        onSubmitEditing={kind === 'tag' ? undefined : submitForm}
      />
      {kind === 'tag' && (
        <ColorPicker value={color} onChange={(value) => updateEdits({ ...edits, color: value })} />
      )}
      <ButtonRow style={styles.buttons}>
        <Button variant="secondary" label={strings.common.cancel} onPress={resetAndClose} />
        <Button
          label={term ? strings.common.save : strings.common.add}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 8 },
});

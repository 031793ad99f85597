// Finds a box by the number on its label. Numbers are unique per owner only, so several boxes can match.
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import TextField from '../../components/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDismissCallback } from '../../hooks/useDismissCallback';
import { strings } from '../../locales';
import { selectActiveBoxes, selectTrashedBoxes } from '../../store';
import { parseQuery } from '../../utils/search/searchQuery';

const messages = strings.labelScan.numberDialog;

export default function BoxNumberDialog({ isVisible, onSelect, onClose }) {
  const { runAfterDismiss, handleDismiss } = useDismissCallback();

  function selectBox(box) {
    onClose();
    runAfterDismiss(() => onSelect(box.id));
  }

  return (
    <Dialog isVisible={isVisible} title={messages.title} onClose={onClose} onDismiss={handleDismiss}>
      <BoxNumberForm onSelect={selectBox} />
      <Button variant="plain" isCompact label={strings.common.cancel} onPress={onClose} />
    </Dialog>
  );
}

function BoxNumberForm({ onSelect }) {
  const activeBoxes = useSelector(selectActiveBoxes);
  const trashedBoxes = useSelector(selectTrashedBoxes);
  const [{ text, error, matches }, setForm] = useState({ text: '' });

  function submitNumber() {
    const number = parseQuery(text).boxNumber;
    const boxes = [...activeBoxes, ...trashedBoxes].filter((box) => box.number === number);

    if (number === null) setForm({ text, error: messages.invalid });
    else if (boxes.length === 0) setForm({ text, error: messages.formatNotFound(number) });
    else if (boxes.length === 1) onSelect(boxes[0]);
    else {
      Keyboard.dismiss();
      setForm({ text, matches: boxes });
    }
  }

  return (
    <>
      <TextField
        label={messages.field}
        placeholder={messages.placeholder}
        value={text}
        error={error}
        autoFocus
        inputMode="numeric"
        maxLength={10}
        submitBehavior="submit"
        onChangeText={(nextText) => setForm({ text: nextText })}
        onSubmitEditing={submitNumber}
      />
      {matches ? (
        <BoxChoices boxes={matches} onSelect={onSelect} />
      ) : (
        <Button label={messages.submit} onPress={submitNumber} />
      )}
    </>
  );
}

function describeOwner({ role, status, ownerEmail }) {
  if (role !== 'owner') return strings.boxDetail.formatSharedBy(ownerEmail);
  return status === 'trashed' ? messages.ownTrashedBox : messages.ownBox;
}

function BoxChoices({ boxes, onSelect }) {
  const question = messages.formatChoice(boxes.length);
  useAnnouncement(question);

  return (
    <>
      <AppText variant="secondary" color="mutedText">
        {question}
      </AppText>
      {boxes.map((box) => (
        <ListRow
          key={box.id}
          title={box.name}
          subtitle={describeOwner(box)}
          leading={<IconTile icon={box.role === 'owner' ? 'cube' : 'people'} />}
          onPress={() => onSelect(box)}
        />
      ))}
    </>
  );
}

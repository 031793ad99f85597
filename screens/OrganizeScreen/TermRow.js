// One category, location or tag, with the dialogs that edit and delete it.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import ColorDot from '../../components/ColorDot';
import ConfirmDialog from '../../components/ConfirmDialog';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import TermDialog from '../../components/TermDialog';
import { TERM_ICONS } from '../../constants/TermStyles';
import { useToast } from '../../hooks/useToast';
import { strings } from '../../locales';
import { deleteTerm, updateTerm } from '../../store';

export default function TermRow({ term, boxCount }) {
  const dispatch = useDispatch();
  const { showError } = useToast();
  const [visibleDialog, setVisibleDialog] = useState(null);

  // Only changed fields are written, so a rename does not undo another device's change of color.
  function saveTerm(fields) {
    const changedEntries = Object.entries(fields).filter(([field, value]) => value !== term[field]);
    return dispatch(updateTerm(term.kind, term.id, Object.fromEntries(changedEntries)));
  }

  return (
    <View>
      <ListRow
        title={term.name}
        subtitle={strings.common.formatBoxCount(boxCount)}
        leading={
          <View style={styles.leading}>
            {term.color ? (
              <ColorDot color={term.color} size={16} />
            ) : (
              <Icon name={TERM_ICONS[term.kind]} color="idleIcon" />
            )}
          </View>
        }
        trailing={
          <View style={styles.buttons}>
            <IconButton
              icon="create-outline"
              size={22}
              color="accentText"
              label={strings.organize.formatEditLabel(term.name)}
              onPress={() => setVisibleDialog('edit')}
            />
            <IconButton
              icon="trash-outline"
              size={22}
              color="mutedText"
              label={strings.organize.formatDeleteLabel(term.name)}
              onPress={() => setVisibleDialog('delete')}
            />
          </View>
        }
      />
      <TermDialog
        isVisible={visibleDialog === 'edit'}
        kind={term.kind}
        term={term}
        onSubmit={saveTerm}
        onClose={() => setVisibleDialog(null)}
      />
      <ConfirmDialog
        isVisible={visibleDialog === 'delete'}
        icon="trash"
        title={strings.organize.formatDeleteTitle(term.name)}
        message={strings.organize.formatDeleteMessage(boxCount)}
        confirmLabel={strings.common.delete}
        onConfirm={() => dispatch(deleteTerm(term.kind, term.id)).catch(showError)}
        onClose={() => setVisibleDialog(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  leading: { width: 24, alignItems: 'center' },
  buttons: { marginRight: -10, flexDirection: 'row' },
});

// A form field that selects a box's category, location or tags from the terms of the box's owner.
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import TermDialog from '../../components/TermDialog';
import { RADIUS } from '../../constants/Metrics';
import { strings } from '../../locales';
import { createTerm, selectTerms, selectUser } from '../../store';

const COLLAPSED_TERM_COUNT = 8;

/** `value` is an array of ids if `kind` is 'tag', and otherwise an id or null. A second press deselects. */
function TermPicker({ kind, ownerId, value, onChange }) {
  const dispatch = useDispatch();
  const messages = strings.organize.kinds[kind];
  const terms = useSelector((state) => selectTerms(state, kind, ownerId));
  const isOwner = useSelector((state) => selectUser(state)?.id === ownerId);
  const selectedIds = kind === 'tag' ? value : [value];
  const [isExpanded, setIsExpanded] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const visibleTerms = terms.filter(
    (term, index) => isExpanded || index < COLLAPSED_TERM_COUNT || selectedIds.includes(term.id),
  );
  const hiddenTermCount = terms.length - visibleTerms.length;

  function selectTerm(termId) {
    if (!selectedIds.includes(termId)) onChange(kind === 'tag' ? [...value, termId] : termId);
  }

  function deselectTerm(termId) {
    onChange(kind === 'tag' ? value.filter((id) => id !== termId) : null);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{messages.fieldLabel}</AppText>
      <View role="group" aria-label={messages.fieldLabel} style={styles.chips}>
        {visibleTerms.map((term) => {
          const isSelected = selectedIds.includes(term.id);
          return (
            <Chip
              key={term.id}
              label={term.name}
              dotColor={term.color}
              isSelected={isSelected}
              onPress={() => (isSelected ? deselectTerm(term.id) : selectTerm(term.id))}
            />
          );
        })}
        {hiddenTermCount > 0 && (
          <Chip
            icon="chevron-down"
            label={strings.organize.formatMoreCount(hiddenTermCount)}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {isOwner && (
          <Button
            variant="tinted"
            isCompact
            icon="add"
            label={terms.length === 0 ? messages.create : strings.organize.createShort}
            aria-label={messages.create}
            onPress={() => setIsDialogVisible(true)}
            style={styles.createButton}
          />
        )}
        {!isOwner && terms.length === 0 && (
          <AppText variant="secondary" color="mutedText">
            {strings.organize.noOwnerTerms}
          </AppText>
        )}
      </View>
      <TermDialog
        isVisible={isDialogVisible}
        kind={kind}
        onSubmit={async (fields) => selectTerm(await dispatch(createTerm(kind, fields)))}
        onClose={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

export default memo(TermPicker);

const styles = StyleSheet.create({
  field: { gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  createButton: { borderRadius: RADIUS.pill },
});

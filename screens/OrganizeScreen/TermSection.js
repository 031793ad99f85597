// The user's terms of one kind, and the button that adds one.
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import TermDialog from '../../components/TermDialog';
import { strings } from '../../locales';
import { ApiError } from '../../services/ApiError';
import { createTerm, selectTerms } from '../../store';
import TermRow from './TermRow';

/** `boxCounts` maps term ids to box counts. */
export default function TermSection({ kind, boxCounts }) {
  const dispatch = useDispatch();
  const terms = useSelector((state) => selectTerms(state, kind));
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const messages = strings.organize.kinds[kind];

  async function addTerm(fields) {
    const termId = await dispatch(createTerm(kind, fields));
    const wasExisting = terms.some((term) => term.id === termId);
    if (wasExisting) throw new ApiError('name_taken', `name is already used by ${kind} ${termId}`);
  }

  return (
    <View>
      <Card title={messages.sectionTitle}>
        {terms.map((term, index) => (
          <Fragment key={term.id}>
            {index > 0 && <Divider />}
            <TermRow term={term} boxCount={boxCounts.get(term.id) ?? 0} />
          </Fragment>
        ))}
        {terms.length === 0 && (
          <AppText variant="secondary" color="mutedText">
            {messages.empty}
          </AppText>
        )}
        <Button
          variant="tinted"
          isCompact
          icon="add"
          label={messages.create}
          onPress={() => setIsDialogVisible(true)}
        />
      </Card>
      <TermDialog
        isVisible={isDialogVisible}
        kind={kind}
        onSubmit={addTerm}
        onClose={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

// Box edit: the form for the box in the route, or for a new box when the route has no id.
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import { useServices } from '../../contexts/ServicesContext';
import { strings } from '../../locales';
import { selectFormBox, selectUnsavedBoxId } from '../../store/boxFormThunks';
import { getEditRestriction } from '../../utils/getEditRestriction';
import UnavailableScreen from '../UnavailableScreen';
import BoxForm from './BoxForm';
import UnsavedChangesGuard from './UnsavedChangesGuard';

export default function BoxEditScreen() {
  const { id } = useLocalSearchParams();
  const { createId } = useServices();
  const unsavedBoxId = useSelector(selectUnsavedBoxId);
  const [newBoxId] = useState(() => unsavedBoxId ?? createId());

  const isNew = id === undefined;
  const boxId = id ?? newBoxId;
  const box = useSelector((state) => selectFormBox(state, { boxId, isNew }));
  const restriction = getEditRestriction(box);
  const title = isNew ? strings.boxEdit.newTitle : strings.boxEdit.editTitle;

  if (restriction) {
    return <UnavailableScreen screenTitle={title} {...strings.boxEdit.notEditable[restriction]} />;
  }
  return (
    <ScreenContainer>
      <ScreenHeader title={title} />
      <BoxForm box={box} boxId={boxId} isNew={isNew} />
      <UnsavedChangesGuard box={box} boxId={boxId} />
    </ScreenContainer>
  );
}

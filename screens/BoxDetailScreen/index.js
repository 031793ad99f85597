// Box detail: everything about one box, read from the local copy.
import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import { strings } from '../../locales';
import { selectBoxById } from '../../store';
import BoxContents from './BoxContents';
import HeaderActions from './HeaderActions';
import MissingBox from './MissingBox';
import TrashedBox from './TrashedBox';

export default function BoxDetailScreen() {
  const { id } = useLocalSearchParams();
  const box = useSelector((state) => selectBoxById(state, id));

  return (
    <ScreenContainer>
      <ScreenHeader title={box ? strings.boxDetail.formatTitle(box.number) : strings.boxDetail.title}>
        {box?.status === 'active' && <HeaderActions boxId={id} role={box.role} isFavorite={box.isFavorite} />}
      </ScreenHeader>
      {box?.status === 'active' && <BoxContents key={id} boxId={id} role={box.role} items={box.items} />}
      {box?.status === 'trashed' && <TrashedBox box={box} />}
      {!box && <MissingBox key={id} boxId={id} />}
    </ScreenContainer>
  );
}

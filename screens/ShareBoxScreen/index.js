// Share box: the owner manages the members, and any other user gets an explanation.
import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import { hasPermission } from '../../domain/permissions';
import { strings } from '../../locales';
import { selectBoxById } from '../../store';
import UnavailableScreen from '../UnavailableScreen';
import SharingControls from './SharingControls';

function describeRestriction(box) {
  if (!box) return { icon: 'lock-closed-outline', ...strings.errors.noAccess };
  return {
    icon: 'people-outline',
    title: strings.share.notOwnerTitle,
    message: strings.share.formatNotOwnerMessage(box.ownerEmail, box.role),
  };
}

export default function ShareBoxScreen() {
  const { id } = useLocalSearchParams();
  const box = useSelector((state) => selectBoxById(state, id));

  if (!hasPermission(box?.role, 'share')) {
    return <UnavailableScreen screenTitle={strings.share.title} {...describeRestriction(box)} />;
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={strings.share.title} />
      <ScreenScrollView>
        <SharingControls box={box} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}

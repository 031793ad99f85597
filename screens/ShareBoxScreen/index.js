// Share box: the owner manages the members, and anyone else learns why they cannot.
import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import { hasPermission } from '../../domain/permissions';
import { strings } from '../../locales';
import { navigateBack } from '../../services/navigation';
import { selectBoxById } from '../../store';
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

  return (
    <ScreenContainer>
      <ScreenHeader title={strings.share.title} />
      <ScreenScrollView>
        {hasPermission(box?.role, 'share') ? (
          <SharingControls box={box} />
        ) : (
          <EmptyState {...describeRestriction(box)}>
            <Button label={strings.common.goBack} onPress={navigateBack} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </ScreenContainer>
  );
}

// Replaces a screen that is unavailable for a box, and shows the reason.
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ScreenContainer from '../components/ScreenContainer';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScrollView from '../components/ScreenScrollView';
import { strings } from '../locales';
import { navigateBack } from '../services/navigation';

export default function UnavailableScreen({ screenTitle, icon = 'cube-outline', title, message }) {
  return (
    <ScreenContainer>
      <ScreenHeader title={screenTitle} />
      <ScreenScrollView>
        <EmptyState icon={icon} title={title} message={message}>
          <Button variant="tinted" label={strings.common.goBack} onPress={navigateBack} />
        </EmptyState>
      </ScreenScrollView>
    </ScreenContainer>
  );
}

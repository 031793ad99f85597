// Takes the place of a form or review that cannot be shown, and says why.
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ScreenContainer from '../components/ScreenContainer';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScrollView from '../components/ScreenScrollView';
import { strings } from '../locales';
import { navigateBack } from '../services/navigation';

export default function UnavailableScreen({ screenTitle, title, message }) {
  return (
    <ScreenContainer>
      <ScreenHeader title={screenTitle} />
      <ScreenScrollView>
        <EmptyState icon="cube-outline" title={title} message={message}>
          <Button variant="tinted" label={strings.common.goBack} onPress={navigateBack} />
        </EmptyState>
      </ScreenScrollView>
    </ScreenContainer>
  );
}

// A full-screen error with one action.
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ScreenContainer from '../components/ScreenContainer';
import ScreenScrollView from '../components/ScreenScrollView';
import { strings } from '../locales';

export default function FailureScreen({ title, message, action = strings.common.retry, onAction }) {
  return (
    <ScreenContainer>
      <ScreenScrollView>
        <EmptyState icon="alert-circle-outline" title={title} message={message}>
          <Button label={action} onPress={onAction} />
        </EmptyState>
      </ScreenScrollView>
    </ScreenContainer>
  );
}

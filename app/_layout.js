import { strings } from '../locales';
import FailureScreen from '../screens/FailureScreen';

export { default } from '../screens/RootNavigator';

export function ErrorBoundary({ retry }) {
  return <FailureScreen {...strings.errors.crashed} onAction={retry} />;
}

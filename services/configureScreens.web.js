// By default a browser keeps inactive tabs drawn, and reachable by keyboard, behind the active one.
import { enableScreens } from 'react-native-screens';

export function configureScreens() {
  enableScreens();
}

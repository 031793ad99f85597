// The providers around the router: gestures, the injected services and the store.
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { ServicesContext } from '../contexts/ServicesContext';

export default function AppProviders({ services, store, children }) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

// Creates the store from the injected services and registers the root component.
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment } from 'react';

import AppProviders from './components/AppProviders';
import { createStore, initializeStore } from './store';

/** `Wrapper` is rendered inside the providers and around the router. */
export function startApp(services, Wrapper = Fragment) {
  SplashScreen.preventAutoHideAsync();
  const store = createStore(services);
  store.dispatch(initializeStore());

  registerRootComponent(function App() {
    return (
      <AppProviders services={services} store={store}>
        <Wrapper>
          <ExpoRoot context={require.context('./app')} />
        </Wrapper>
      </AppProviders>
    );
  });
}

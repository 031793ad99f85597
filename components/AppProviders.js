// The providers around the router: gestures, the injected services, the store and the palette.
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/Palette';
import { PaletteContext } from '../contexts/PaletteContext';
import { ServicesContext } from '../contexts/ServicesContext';

export default function AppProviders({ services, store, children }) {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <PaletteContext value={palette}>{children}</PaletteContext>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

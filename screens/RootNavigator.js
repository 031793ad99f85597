// The root stack. It holds the splash screen until fonts and stored data are loaded, and guards routes by session.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import NavigationTheme from '../components/NavigationTheme';
import Toast from '../components/Toast';
import { useLabelLinks } from '../hooks/useLabelLinks';
import { strings } from '../locales';
import { configureScreens } from '../services/configureScreens';
import { initializeStore, selectSessionStatus } from '../store';
import FailureScreen from './FailureScreen';

configureScreens();

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

export default function RootNavigator() {
  const dispatch = useDispatch();
  const sessionStatus = useSelector(selectSessionStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = sessionStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useLabelLinks(isReady && sessionStatus === 'signedIn');

  if (!isReady) return null;
  if (sessionStatus === 'loadFailed') {
    return <FailureScreen {...strings.errors.loadFailed} onAction={() => dispatch(initializeStore())} />;
  }

  return (
    <NavigationTheme>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={sessionStatus === 'signedIn'}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="box/new" />
          <Stack.Screen name="box/[id]/index" />
          <Stack.Screen name="box/[id]/edit" />
          <Stack.Screen name="box/[id]/photos" />
          <Stack.Screen name="box/[id]/share" />
          <Stack.Screen name="box/[id]/suggestions" />
          <Stack.Screen name="location/[id]" />
          <Stack.Screen name="labels" />
          <Stack.Screen name="organize" />
          <Stack.Screen name="rejected-changes" />
          <Stack.Screen name="trash" />
          <Stack.Screen name="upgrade" />
        </Stack.Protected>
        <Stack.Protected guard={sessionStatus === 'signedOut'}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
      </Stack>
      <Toast />
    </NavigationTheme>
  );
}

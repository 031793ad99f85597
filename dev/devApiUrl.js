// The development server runs on the host that serves the bundle.
import Constants from 'expo-constants';

const hostname = Constants.expoConfig.hostUri?.split(':')[0] ?? globalThis.location.hostname;

export const DEV_API_URL = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

// Replaces the native modules for every jest-expo test, and resets device state between tests.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { reset as resetFileSystem } from '../mocks/expo-file-system';
import { NativeFormData, NativeXMLHttpRequest } from '../mocks/networking';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('../mocks/Modal'));
jest.mock('expo-crypto', () => require('../mocks/expo-crypto'));
jest.mock('expo-file-system', () => require('../mocks/expo-file-system'));

globalThis.FormData = NativeFormData;
globalThis.XMLHttpRequest = NativeXMLHttpRequest;

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  await AsyncStorage.clear();
  resetFileSystem();
});

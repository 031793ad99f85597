// Replaces the native modules for every jest-expo test, and resets device state between tests.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

import Modal from '../mocks/Modal';
import { NativeFormData, NativeXMLHttpRequest } from '../mocks/networking';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-community/datetimepicker', () => require('../mocks/datetimepicker'));

// Each test/mocks/expo-*.js replaces the package of the same name.
const mockedPackageNames = readdirSync('test/mocks')
  .filter((fileName) => fileName.startsWith('expo-'))
  .map((fileName) => path.basename(fileName, '.js'));

for (const packageName of mockedPackageNames) {
  jest.doMock(packageName, () => jest.requireActual(`../mocks/${packageName}`));
}

jest.spyOn(require('react-native'), 'Modal', 'get').mockReturnValue(Modal);
globalThis.FormData = NativeFormData;
globalThis.XMLHttpRequest = NativeXMLHttpRequest;

configure({ asyncUtilTimeout: 15_000 });

function resetMocks() {
  for (const packageName of mockedPackageNames) jest.requireMock(packageName).resetMock?.();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  resetMocks();
});

// The automatic cleanup yields to the event loop first, during which the app would update outside act().
afterEach(cleanupAsync);

// Deletes the temporary files of the last test.
afterAll(resetMocks);

// The development entry point: the release app with fake billing, local notifications and a detector banner.
import '@expo/metro-runtime';

import { createServices } from '../services/createServices';
import { startApp } from '../startApp';
import { createFakeBilling } from './createFakeBilling';
import { DEV_API_URL } from './devApiUrl';
import DevWrapper from './DevWrapper';
import { notifyLocally } from './localNotifications';

startApp(
  createServices({ apiUrl: DEV_API_URL, billing: createFakeBilling(), notify: notifyLocally }),
  DevWrapper,
);

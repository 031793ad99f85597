// The release entry point.
import { getApiUrl } from './config/apiUrl';
import { unavailableBilling } from './services/billing';
import { createServices } from './services/createServices';
import { discardNotification } from './services/notify';
import { startApp } from './startApp';

startApp(createServices({ apiUrl: getApiUrl(), billing: unavailableBilling, notify: discardNotification }));

// The API base URL, which app.config.js reads from the API_URL environment variable at build time.
import Constants from 'expo-constants';

export function getApiUrl() {
  const { apiUrl } = Constants.expoConfig.extra;
  if (!apiUrl) throw new Error('extra.apiUrl is undefined: set the API_URL environment variable and rebuild');
  return apiUrl;
}

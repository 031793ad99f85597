// Config plugin that fails a release build whose app could not reach a server. Android blocks cleartext HTTP in
// a release build, which the app cannot distinguish from being offline.
module.exports = function withApiUrlValidation(appConfig) {
  const { apiUrl } = appConfig.extra;
  const isHttpsUrl = URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:';
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(`API_URL must be an https:// URL in a release build, but is ${JSON.stringify(apiUrl)}`);
  }
  return appConfig;
};

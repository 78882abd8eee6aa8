import Constants from 'expo-constants';

export function readConfig() {
  const { extra, scheme, version } = Constants.expoConfig;
  return {
    apiBaseUrl: extra?.apiBaseUrl ? extra.apiBaseUrl.replace(/\/+$/, '') : null,
    isHttpAllowed: __DEV__,
    appVersion: version,
    linkPrefixes: [`${scheme}://`],
  };
}

import Constants from 'expo-constants';

const DEFAULT_API_PORT = 8000;

/** The API runs on the computer that serves the bundle. The browser preview has no `hostUri`. */
export function getDevApiUrl() {
  const { hostUri = 'localhost', extra } = Constants.expoConfig;
  const [host] = hostUri.split(':');
  return `http://${host}:${extra.apiPort ?? DEFAULT_API_PORT}`;
}

import { DeviceEventEmitter, NativeModules } from 'react-native';

export const API_URL = 'https://api.example.com';

/** Drives netinfo's native side. Like iOS, it does not report whether the internet is reachable. */
export function setConnected(isConnected) {
  const state = { type: isConnected ? 'wifi' : 'none', isConnected, details: {} };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

/** Replaces `fetch`. A request whose token is not in `verdictsByToken` gets status 503. */
export function installFakeServer() {
  const server = { verdictsByToken: {}, requests: [] };
  globalThis.fetch = async (url, options) => {
    const body = JSON.parse(options.body);
    server.requests.push({ url, body });
    const verdict = await server.verdictsByToken[body.token];
    return verdict === undefined
      ? { ok: false, status: 503 }
      : { ok: true, json: async () => verdict };
  };
  return server;
}

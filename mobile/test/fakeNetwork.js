import axios from 'axios';
import { DeviceEventEmitter, NativeModules } from 'react-native';

export const API_URL = 'https://api.example.com';

/** Drives netinfo's native side. Like iOS, it does not report whether the internet is reachable. */
export function setConnected(isConnected) {
  const state = { type: isConnected ? 'wifi' : 'none', isConnected, details: {} };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

/** Replaces axios's transport. A request whose token is not in `verdictsByToken` fails. */
export function installFakeServer() {
  const server = { verdictsByToken: {}, requests: [] };
  axios.defaults.adapter = async (config) => {
    const body = JSON.parse(config.data);
    server.requests.push({ url: axios.getUri(config), body });
    if (!(body.token in server.verdictsByToken)) {
      throw new Error('Injected server outage');
    }
    return { status: 200, data: await server.verdictsByToken[body.token] };
  };
  return server;
}

import NetInfo from '@react-native-community/netinfo';
import type { WatchConnectivity } from './types';

// NetInfo would ask a third party whether the internet is up. Sync asks our own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnectivity: WatchConnectivity = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

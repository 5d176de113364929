import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/platform/device';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check requests a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as connected, so that a request is at least attempted.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}

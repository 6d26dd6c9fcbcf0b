import NetInfo from '@react-native-community/netinfo';
import type { Network } from './types';

export function createNetwork(): Network {
  // Left alone, NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state (null) counts as online, so it never blocks a purchase.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../../src/services/Network';

export function createNetwork(): Network {
  // Left alone, the library polls a Google address from iPhones.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    onChange(listener) {
      let reported: boolean | null = null;
      return NetInfo.addEventListener(({isConnected}) => {
        if (isConnected !== null && isConnected !== reported) {
          reported = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}

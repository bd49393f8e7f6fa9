import {Linking} from 'react-native';
import type {Dialer} from '../../src/services/Dialer';
import type {Links} from '../../src/services/Links';

export const dialer: Dialer = {
  async open(phone) {
    await Linking.openURL(`tel:${phone}`);
  },
};

export class PhoneLinks implements Links {
  /**
   * The address that opened the iOS scene. React Native is running by then,
   * so `Linking` knows nothing of it.
   */
  sceneLink: string | null = null;

  async initial() {
    return (await Linking.getInitialURL()) ?? this.sceneLink;
  }

  onOpen(listener: (url: string) => void) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  }
}

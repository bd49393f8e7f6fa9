import type {Stop} from '@fobless/protocol';
import {AppState} from 'react-native';
import type {AppActivity} from '../../src/services/AppActivity';
import {Listeners} from './Listeners';

/** Under a system prompt, an iOS app is `inactive`. */
const isOnScreen = () => ['active', 'inactive'].includes(AppState.currentState);

export class Activity implements AppActivity {
  private foreground = isOnScreen();
  private prompts = 0;
  private readonly listeners = new Listeners<(foreground: boolean) => void>();

  constructor() {
    AppState.addEventListener('change', () => this.update());
  }

  onChange(listener: (foreground: boolean) => void): Stop {
    const stop = this.listeners.add(listener);
    listener(this.foreground);
    return stop;
  }

  /** Android reports its permission prompt as a trip to the background. */
  async underPrompt<T>(prompt: () => Promise<T>): Promise<T> {
    this.prompts += 1;
    try {
      return await prompt();
    } finally {
      this.prompts -= 1;
      this.update();
    }
  }

  private update(): void {
    const foreground = isOnScreen() || (this.foreground && this.prompts > 0);
    if (foreground !== this.foreground) {
      this.foreground = foreground;
      this.listeners.tell(listener => listener(foreground));
    }
  }
}

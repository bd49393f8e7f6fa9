import type {Stop} from '@fobless/protocol';

export interface AppActivity {
  /** Whether the app is on screen: at once, then on each change. A system prompt over it counts as on screen. */
  onChange(listener: (foreground: boolean) => void): Stop;
}

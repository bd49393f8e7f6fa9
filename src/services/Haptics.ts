export type HapticKind = 'tap' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(kind: HapticKind): void;
}

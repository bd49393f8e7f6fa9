import type {Stop} from '@fobless/protocol';

/** After a longer frame, such as the first on return from the background, playback carries on where it was. */
const MAX_FRAME_MS = 250;

/** The playhead. It lives outside React, so that a frame draws only what subscribes to it. */
export class Player {
  atMs = 0;
  playing = false;
  private readonly listeners = new Set<() => void>();

  constructor(public lengthMs: number) {}

  subscribe = (listener: () => void): Stop => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** At the end, it starts over. */
  play = (): void => this.move(this.atMs < this.lengthMs ? this.atMs : 0, true);

  pause = (): void => this.move(this.atMs, false);

  /** Goes there and waits. */
  seek(atMs: number): void {
    this.move(atMs, false);
  }

  advance(frameMs: number, rate: number): void {
    if (this.playing) {
      this.move(this.atMs + Math.min(frameMs, MAX_FRAME_MS) * rate, true);
    }
  }

  /** A trip in progress grows. */
  resize(lengthMs: number): void {
    this.lengthMs = lengthMs;
    this.move(this.atMs, this.playing);
  }

  private move(atMs: number, playing: boolean): void {
    this.atMs = Math.max(0, Math.min(this.lengthMs, atMs));
    this.playing = playing && this.atMs < this.lengthMs;
    this.listeners.forEach(listener => listener());
  }
}

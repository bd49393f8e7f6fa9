import {useEffect, useState, useSyncExternalStore} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {Player} from './Player';
import {lengthMs, type Timeline} from './timeline';

export interface PlaybackProps {
  player: Player;
  timeline: Timeline;
}

/** A player that starts by itself, unless the owner has asked for less motion. */
export function usePlayer(timeline: Timeline): Player {
  const length = lengthMs(timeline);
  const [player] = useState(() => new Player(length));
  const still = useReducedMotion();
  useEffect(() => player.resize(length), [player, length]);
  useEffect(() => (still ? undefined : player.play()), [player, still]);
  return player;
}

/** Renders again only when what `read` gives has changed. */
export const usePlayhead = <T>(player: Player, read: (now: Player) => T): T =>
  useSyncExternalStore(player.subscribe, () => read(player));

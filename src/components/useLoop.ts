import {useEffect} from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Runs from 0 to 1 over and over. It stays at 0 for an owner who asked for less motion. */
export function useLoop(durationMs: number): SharedValue<number> {
  const phase = useSharedValue(0);
  const still = useReducedMotion();
  useEffect(() => {
    if (!still) {
      const once = withTiming(1, {duration: durationMs, easing: Easing.linear});
      phase.set(withRepeat(once, -1));
    }
    return () => {
      cancelAnimation(phase);
      phase.set(0);
    };
  }, [durationMs, phase, still]);
  return phase;
}

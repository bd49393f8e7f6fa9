import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../theme';

const SIZE = 48;
const CIRCLE = {cx: 24, cy: 24, r: 22, strokeWidth: 3.5, fill: 'none'};
const LENGTH = 2 * Math.PI * CIRCLE.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring that closes over `durationMs` from when it appears. */
export function HoldRing({durationMs}: {durationMs: number}) {
  const {tint, vivid} = useTheme().tones.danger;
  const left = useSharedValue(LENGTH);
  useEffect(() => {
    left.set(
      withTiming(0, {
        duration: durationMs,
        easing: Easing.linear,
        // A ring that closed at once would say that the hold is over.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [durationMs, left]);
  const closing = useAnimatedProps(() => ({strokeDashoffset: left.get()}));

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE} stroke={tint} />
        <AnimatedCircle
          {...CIRCLE}
          stroke={vivid}
          strokeLinecap="round"
          strokeDasharray={[LENGTH, LENGTH]}
          animatedProps={closing}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    transform: [{rotate: '-90deg'}],
  },
});

import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {Icon} from '../../components/Icon';
import {makeStyles, radius, useTheme} from '../../theme';

const SIZE = 104;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: 41,
  strokeWidth: 8,
  fill: 'none',
};
const LENGTH = 2 * Math.PI * CIRCLE.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring that closes over `durationMs`. It floats above its parent, which a thumb is covering. */
export function HoldRing({durationMs}: {durationMs: number}) {
  const styles = useStyles();
  const {onSolid} = useTheme().colors;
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
    <View aria-hidden style={styles.disc}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...CIRCLE} stroke={onSolid} opacity={0.25} />
        <AnimatedCircle
          {...CIRCLE}
          stroke={onSolid}
          strokeLinecap="round"
          strokeDasharray={[LENGTH, LENGTH]}
          animatedProps={closing}
        />
      </Svg>
      <Icon name="phone" size={36} color={onSolid} />
    </View>
  );
}

const useStyles = makeStyles(({shadow, tones}) => ({
  disc: {
    position: 'absolute',
    bottom: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
    backgroundColor: tones.danger.solid,
    boxShadow: shadow,
    pointerEvents: 'none',
  },
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
}));

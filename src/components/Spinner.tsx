import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../theme';
import {useLoop} from './useLoop';

/** Decorative: the control or text beside it says that something is under way. */
export function Spinner({size = 20, color}: {size?: number; color?: string}) {
  const {colors} = useTheme();
  const phase = useLoop(850);
  const turn = useAnimatedStyle(() => ({
    transform: [{rotate: `${phase.get() * 360}deg`}],
  }));
  const line = {
    stroke: color ?? colors.primary,
    strokeWidth: 2.8,
    fill: 'none',
  };
  return (
    <Animated.View aria-hidden style={[{width: size, height: size}, turn]}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={10} opacity={0.25} {...line} />
        <Path d="M12 2a10 10 0 0 1 10 10" strokeLinecap="round" {...line} />
      </Svg>
    </Animated.View>
  );
}

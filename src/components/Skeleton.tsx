import {StyleSheet, type DimensionValue} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useTheme} from '../theme';
import {useLoop} from './useLoop';

interface Props {
  width?: DimensionValue;
  height: number;
  radius?: number;
  /** Also takes the spare height. */
  grow?: boolean;
}

export function Skeleton({width = '100%', height, radius = 8, grow}: Props) {
  const backgroundColor = useTheme().colors.border;
  const phase = useLoop(1400);
  const pulse = useAnimatedStyle(() => ({
    opacity: 0.65 + 0.25 * Math.cos(phase.get() * 2 * Math.PI),
  }));
  return (
    <Animated.View
      style={[
        {width, height, backgroundColor, borderRadius: radius},
        grow && styles.grow,
        pulse,
      ]}
    />
  );
}

const styles = StyleSheet.create({grow: {flexGrow: 1}});

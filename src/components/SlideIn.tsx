import {useEffect} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface Props extends ViewProps {
  /** How far below its place it starts. Negative is above. */
  from: number;
}

export function SlideIn({from, style, ...rest}: Props) {
  const offset = useSharedValue(from);
  useEffect(() => {
    offset.set(
      withTiming(0, {duration: 240, easing: Easing.out(Easing.cubic)}),
    );
  }, [offset]);
  const slide = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  return <Animated.View {...rest} style={[style, slide]} />;
}

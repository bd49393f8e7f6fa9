import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {Text} from '../../components/Text';
import {useTheme} from '../../theme';
import type {Progress} from './measurement';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 164;
const STROKE = 10;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  fill: 'none',
  strokeWidth: STROKE,
};
const LENGTH = 2 * Math.PI * RING.r;

export function CountdownRing({stage, secondsLeft, seconds}: Progress) {
  const {t} = useTranslation();
  const tone = useTheme().tones[stage === 'pocket' ? 'caution' : 'accent'];
  const left = useSharedValue(1);
  useEffect(() => {
    const timing = {duration: 1000, easing: Easing.linear};
    left.set(withTiming((secondsLeft - 1) / seconds, timing));
  }, [left, seconds, secondsLeft]);
  const arc = useAnimatedProps(() => ({strokeDashoffset: LENGTH * left.get()}));

  return (
    <View accessible role="timer" style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={tone.tint} />
        <AnimatedCircle
          {...RING}
          animatedProps={arc}
          stroke={tone.vivid}
          strokeDasharray={LENGTH}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="display" maxFontSizeMultiplier={1} style={styles.count}>
        {secondsLeft}
      </Text>
      <Text variant="label" tone="neutral" maxFontSizeMultiplier={1.3}>
        {t('calibration.secondsLeft', {count: secondsLeft})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
  },
  drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  count: {fontSize: 52, lineHeight: 58},
});

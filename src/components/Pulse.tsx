import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import {Circle, G} from 'react-native-svg';
import {useTheme} from '../theme';
import {useLoop} from './useLoop';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Each ring's head start in the loop. These also spread the rings of a still picture. */
const LEADS = [0.2, 0.53, 0.87];

function Ring({phase, lead}: {phase: SharedValue<number>; lead: number}) {
  const props = useAnimatedProps(() => {
    const age = (phase.get() + lead) % 1;
    return {r: 28 + 40 * age, opacity: 0.6 * (1 - age)};
  });
  return <AnimatedCircle animatedProps={props} />;
}

/** For use inside an Svg: a disc at the origin that sends out rings to a radius of 68. */
export function Pulse() {
  const {solid, vivid} = useTheme().tones.accent;
  const phase = useLoop(2400);
  return (
    <>
      <G stroke={vivid} strokeWidth={1.5} fill={vivid} fillOpacity={0.18}>
        {LEADS.map(lead => (
          <Ring key={lead} phase={phase} lead={lead} />
        ))}
      </G>
      <Circle r={29} fill={solid} />
    </>
  );
}

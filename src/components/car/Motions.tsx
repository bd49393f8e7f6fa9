import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import {Pulse} from '../Pulse';
import {useLoop} from '../useLoop';
import type {Brush} from './Gradients';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const ENGINE_SIGN =
  'M-7-12H5M-1-12V-7M-16-2V7M-16 2.5H-11M-11-7H6L10-2H15V10H10L7 13H-4L-8 8H-11Z';

interface Particle {
  phase: SharedValue<number>;
  /** Its head start in the loop. */
  lead: number;
  color: string;
}

function Puff({phase, lead, color}: Particle) {
  const props = useAnimatedProps(() => {
    const age = (phase.get() + lead) % 1;
    return {
      cx: 54 - 32 * Math.sqrt(age),
      cy: 288 - 56 * age * age,
      r: 5 + 16 * age,
      opacity: 0.6 * (1 - age),
    };
  });
  return <AnimatedCircle animatedProps={props} fill={color} />;
}

/** A pulsing engine sign over the bonnet, and exhaust behind. */
export function RunningEngine() {
  const {colors, tones} = useTheme();
  const phase = useLoop(2000);
  return (
    <>
      {[0.05, 0.25, 0.45, 0.65, 0.85].map(lead => (
        <Puff
          key={lead}
          phase={phase}
          lead={lead}
          color={tones.neutral.vivid}
        />
      ))}
      <G transform="translate(664 128) scale(1.25)">
        <Pulse />
        <Path
          d={ENGINE_SIGN}
          fill="none"
          stroke={colors.onSolid}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </>
  );
}

function Flasher({
  phase,
  ...place
}: {
  phase: SharedValue<number>;
  cx: number;
  cy: number;
  fill: string;
}) {
  const props = useAnimatedProps(() => ({
    opacity: 0.5 + 0.5 * Math.cos(phase.get() * 2 * Math.PI),
  }));
  return <AnimatedCircle animatedProps={props} r={46} {...place} />;
}

export function HazardLights({url}: Brush) {
  const phase = useLoop(900);
  return (
    <>
      <Flasher phase={phase} cx={78} cy={212} fill={url('signal')} />
      <Flasher phase={phase} cx={724} cy={240} fill={url('signal')} />
    </>
  );
}

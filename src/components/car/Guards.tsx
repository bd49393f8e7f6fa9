import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../../theme';
import type {Brush} from './Gradients';
import {WHEELS} from './shapes';

const DOME = 'M14 300C14 140 190 52 400 52S786 140 786 300';
const SHIELD = 'M0-36 30-25V-2C30 17 17 31 0 38-17 31-30 17-30-2V-25Z';

/** A dome over an armed car, with a shield at its top. */
export function Shield({alarm, id, url}: Brush & {alarm: boolean}) {
  const {colors, tones} = useTheme();
  const {vivid} = tones[alarm ? 'danger' : 'good'];
  return (
    <>
      <Defs>
        <LinearGradient id={id('dome')} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={vivid} />
          <Stop offset={1} stopColor={vivid} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={DOME} fill={url('dome')} opacity={0.13} />
      <Path
        d={DOME}
        fill="none"
        stroke={url('dome')}
        strokeWidth={2.5}
        opacity={0.7}
      />
      <G
        transform="translate(400 54)"
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path
          d={SHIELD}
          fill={vivid}
          stroke={colors.background}
          strokeWidth={7}
        />
        <Path
          d={alarm ? 'M0-16V3M0 16V16.5' : 'M-11 0-3 8 12-9'}
          fill="none"
          stroke={colors.onSolid}
          strokeWidth={6}
        />
      </G>
    </>
  );
}

/** A clamp on the front wheel of an immobilized car. */
export function Clamp({paint}: Brush) {
  return (
    <G
      transform={`translate(${WHEELS.front} ${WHEELS.y})`}
      fill="none"
      strokeLinecap="round">
      <Path
        d="M0 0V-52M-11-53H11M0 0-45 27M-51 17-40 36M0 0 45 27M51 17 40 36"
        stroke={paint.signal}
        strokeWidth={12}
      />
      <Circle r={29} fill={paint.signal} />
      <Rect x={-12} y={-4} width={24} height={19} rx={4} fill={paint.trim} />
      <Path d="M-7-4V-9A7 7 0 0 1 7-9V-4" stroke={paint.trim} strokeWidth={4} />
    </G>
  );
}

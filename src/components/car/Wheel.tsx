import {Circle, G, Path} from 'react-native-svg';
import type {Brush} from './Gradients';
import {WHEELS} from './shapes';

const SPOKE_ANGLES = [14, 86, 158, 230, 302];
const TWIN_SPOKE =
  'M-5-6-5.5-19-12-39.5-7.5-40.5 0-18 7.5-40.5 12-39.5 5.5-19 5-6Z';

export function Wheel({x, paint, url}: Brush & {x: number}) {
  return (
    <G transform={`translate(${x} ${WHEELS.y})`}>
      <Circle r={56} fill={paint.tyre} />
      <Circle r={54.5} fill="none" stroke={paint.sidewall} strokeWidth={1.5} />
      <Circle r={46} fill="none" stroke={paint.sidewall} strokeWidth={3} />
      <Circle r={42} fill={paint.cabin} />
      <Circle r={28} fill={paint.sidewall} />
      {SPOKE_ANGLES.map(angle => (
        <Path
          key={angle}
          d={TWIN_SPOKE}
          fill={url('rim')}
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={41.5} fill="none" stroke={url('rim')} strokeWidth={2.5} />
      <Circle r={9.5} fill={url('rim')} />
      <Circle r={4.5} fill={paint.tyre} />
    </G>
  );
}

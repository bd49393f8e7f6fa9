import {Ellipse, Path} from 'react-native-svg';
import type {Brush} from './Gradients';
import {HEADLAMP, HEADLAMP_STRIP, TAIL_LAMP} from './shapes';

export function Lamps({on, paint, url}: Brush & {on: boolean}) {
  return (
    <>
      <Path d={HEADLAMP} fill={paint.trim} />
      <Path d={TAIL_LAMP} fill={on ? paint.tailOn : paint.tailOff} />
      {on && (
        <>
          <Ellipse cx={738} cy={242} rx={62} ry={34} fill={url('beam')} />
          <Ellipse
            cx={742}
            cy={331}
            rx={58}
            ry={8}
            fill={url('beam')}
            opacity={0.6}
          />
          <Ellipse
            cx={72}
            cy={212}
            rx={52}
            ry={24}
            fill={url('tail')}
            opacity={0.75}
          />
        </>
      )}
      <Path
        d={HEADLAMP_STRIP}
        fill="none"
        stroke={on ? paint.gleam : paint.lampOff}
        strokeWidth={on ? 5 : 2.5}
        strokeLinecap="round"
      />
    </>
  );
}

import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../theme';
import {graphPaths} from './graph';
import type {Timeline} from './timeline';

interface Props {
  timeline: Timeline;
  width: number;
  height: number;
}

const LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export const SpeedGraph = memo(({timeline, width, height}: Props) => {
  const {colors, tones} = useTheme();
  const {speed, red, limit} = graphPaths(timeline, width, height - 1);
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={speed.area} fill={tones.accent.tint} />
      <Path d={red.area} fill={tones.danger.vivid} opacity={0.25} />
      <Path d={limit} {...LINE} stroke={colors.muted} strokeDasharray="3 5" />
      <Path
        d={speed.line}
        {...LINE}
        stroke={tones.accent.vivid}
        strokeWidth={2}
      />
      <Path
        d={red.line}
        {...LINE}
        stroke={tones.danger.vivid}
        strokeWidth={3}
      />
    </Svg>
  );
});

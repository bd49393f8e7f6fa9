import {memo, useId} from 'react';
import Svg, {ClipPath, Defs, Path} from 'react-native-svg';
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
  const aboveLimit = useId();
  // With more points than pixels, a heavy line would run together into a block.
  const weight = timeline.length > width ? 1 : 2;
  return (
    <Svg width={width} height={height} aria-hidden>
      <Defs>
        <ClipPath id={aboveLimit}>
          <Path d={`${limit}V0H0Z`} />
        </ClipPath>
      </Defs>
      <Path d={speed.area} fill={tones.accent.tint} />
      <Path d={red.area} fill={tones.danger.vivid} opacity={0.3} />
      <Path
        d={speed.line}
        {...LINE}
        stroke={tones.accent.vivid}
        strokeWidth={weight}
      />
      <Path d={limit} {...LINE} stroke={colors.muted} strokeDasharray="3 5" />
      <Path
        d={red.line}
        {...LINE}
        stroke={tones.danger.vivid}
        strokeWidth={weight + 1}
        clipPath={`url(#${aboveLimit})`}
      />
    </Svg>
  );
});

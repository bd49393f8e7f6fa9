import {memo, useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {LineLayer, MapViewProps} from '../../services/MapView';
import {makeStyles, useTheme} from '../../theme';
import {projection} from './projection';

const GRID = 56;
const MARKER_BOX = 120;

interface GroundProps {
  width: number;
  height: number;
  project: ReturnType<typeof projection>;
  lines: LineLayer[];
}

const gridOffsets = (origin: number, length: number) =>
  Array.from(
    {length: Math.ceil(length / GRID) + 2},
    (_, index) => (origin % GRID) + index * GRID,
  );

const Ground = memo(({width, height, project, lines}: GroundProps) => {
  const {colors} = useTheme();
  // The grid is fixed to the earth, so a followed car is seen to move over it.
  const origin = project({lat: 0, lon: 0});
  const grid = [
    ...gridOffsets(origin.x, width).map(x => `M${x} 0V${height}`),
    ...gridOffsets(origin.y, height).map(y => `M0 ${y}H${width}`),
  ];
  const corner = ([lon = 0, lat = 0]: number[]) => {
    const {x, y} = project({lat, lon});
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={grid.join('')} stroke={colors.border} />
      {lines.map(line => (
        <Path
          key={line.id}
          d={line.shape.features
            .map(
              ({geometry}) => `M${geometry.coordinates.map(corner).join('L')}`,
            )
            .join('')}
          fill="none"
          stroke={line.color}
          strokeWidth={line.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});

/** The map of a build with no map token: markers and lines on a plain ground. */
export function PlainMap({camera, lines, markers, onTiles}: MapViewProps) {
  const styles = useStyles();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const project = useMemo(
    () => projection(camera, {width, height}),
    [camera, width, height],
  );
  useEffect(() => onTiles?.(false), [onTiles]);

  return (
    <View
      style={styles.ground}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <Ground width={width} height={height} project={project} lines={lines} />
      {width > 0 &&
        markers.map(({id, at, view}) => {
          const {x, y} = project(at);
          const transform = [{translateX: x}, {translateY: y}];
          return (
            <View key={id} style={[styles.marker, {transform}]}>
              {view}
            </View>
          );
        })}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  ground: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  marker: {
    position: 'absolute',
    left: -MARKER_BOX / 2,
    top: -MARKER_BOX / 2,
    width: MARKER_BOX,
    height: MARKER_BOX,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

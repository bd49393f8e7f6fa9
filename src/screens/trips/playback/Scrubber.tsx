import {useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {space, TARGET} from '../../../theme';
import {Cursor} from './Cursor';
import {SpeedGraph} from './SpeedGraph';
import type {PlaybackProps} from './usePlayer';

const SHARE_OF_SCREEN = 0.09;

/** The speed graph, drawn once, under a cursor that follows a finger. */
export function Scrubber({player, timeline}: PlaybackProps) {
  const [width, setWidth] = useState(0);
  const height = Math.max(
    TARGET,
    Math.round(useWindowDimensions().height * SHARE_OF_SCREEN),
  );

  const drag = useMemo(() => {
    const seek = ({x}: {x: number}) =>
      player.seek((x / (width || 1)) * player.lengthMs);
    // It starts at once, so that neither the sheet nor the back swipe takes the drag.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(seek)
      .onStart(seek)
      .onUpdate(seek);
  }, [player, width]);

  return (
    <GestureDetector gesture={drag}>
      <View
        style={[styles.track, {height}]}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <SpeedGraph timeline={timeline} width={width} height={height} />
        <Cursor player={player} timeline={timeline} width={width} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({track: {marginHorizontal: space.sm}});

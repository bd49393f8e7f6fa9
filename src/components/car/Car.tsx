import type {StateFlags} from '@fobless/protocol';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {Gradients, useBrush} from './Gradients';
import {Clamp, Shield} from './Guards';
import {Lamps} from './Lamps';
import {HazardLights, RunningEngine} from './Motions';
import {FrontDoor, Tailgate} from './Openings';
import {CANVAS} from './shapes';
import {Shell} from './Shell';

interface Props {
  /** Whatever the car has not reported is drawn shut and dark. */
  state: Partial<StateFlags> | null;
  height: number;
}

type Look = Record<
  'lit' | 'armed' | 'alarm' | 'trunkOpen' | 'doorOpen' | 'clamped',
  boolean
>;

const canvas = {width: '100%', height: '100%', viewBox: CANVAS};

/** Takes plain flags, so that a report which changes none of them draws nothing. */
const Drawing = memo(function CarDrawing(look: Look) {
  const brush = useBrush();
  return (
    <Svg {...canvas}>
      <Gradients {...brush} />
      {(look.armed || look.alarm) && <Shield {...brush} alarm={look.alarm} />}
      <Shell {...brush} />
      <Tailgate {...brush} open={look.trunkOpen} />
      <Lamps {...brush} on={look.lit} />
      <FrontDoor {...brush} open={look.doorOpen} />
      {look.clamped && <Clamp {...brush} />}
      {look.alarm && <HazardLights {...brush} />}
    </Svg>
  );
});

/** Decorative: the words beside it give the state. */
export function Car({state, height}: Props) {
  return (
    <View aria-hidden style={[styles.frame, {height}]}>
      <Drawing
        lit={state?.locked === false || !!state?.ignitionOn}
        armed={!!state?.armed}
        alarm={!!state?.alarmSounding}
        trunkOpen={!!state?.trunkOpen}
        doorOpen={!!state?.doorOpen}
        clamped={!!state?.immobilized}
      />
      {/* On a layer of its own, so that its frames do not repaint the car. */}
      {state?.engineRunning && (
        <View style={StyleSheet.absoluteFill}>
          <Svg {...canvas}>
            <RunningEngine />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({frame: {width: '100%'}});

import type {Vehicle} from '@fobless/protocol';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useCarLink} from '../../hooks/useCarState';
import {useServices} from '../../hooks/useServices';
import {useSignalListener} from '../../hooks/useSignal';
import {useThresholds} from '../../hooks/useThresholds';
import {startMeasurement, type Measurement, type Progress} from './measurement';

type Outcome = 'done' | 'link_lost' | 'too_few';
export type Attempt = Progress | {stage: Outcome};

export function useCalibration(vehicle: Vehicle) {
  const {clock, haptics} = useServices();
  const {calibrate} = useThresholds(vehicle);
  const connected = useCarLink(vehicle.id) === 'connected';
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const measurement = useRef<Measurement | null>(null);

  function end(outcome: Outcome | null) {
    measurement.current?.stop();
    measurement.current = null;
    setAttempt(outcome && {stage: outcome});
    if (outcome) {
      haptics.play(outcome === 'done' ? 'success' : 'error');
    }
  }

  function start() {
    measurement.current?.stop();
    measurement.current = startMeasurement(clock, setAttempt, result => {
      if (result) {
        calibrate(result);
      }
      end(result ? 'done' : 'too_few');
    });
  }

  useSignalListener(vehicle.id, ({rssi}) => measurement.current?.read(rssi));

  const onLinkLost = useEffectEvent(() => end('link_lost'));
  useEffect(() => {
    if (!connected && measurement.current) {
      onLinkLost();
    }
  }, [connected]);
  useEffect(() => () => measurement.current?.stop(), []);

  return {attempt, connected, start, clear: () => end(null)};
}

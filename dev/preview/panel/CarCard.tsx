import type {SimulatedCar} from '../../car/SimulatedCar';
import {Card} from '../parts/Card';
import {Toggle} from '../parts/Switch';
import {useValue} from '../parts/useValue';

const TILT_DEG = 15;
const TOW_KMH = 40;

export function CarCard({car: {body, motion}}: {car: SimulatedCar}) {
  const state = useValue(body.state);
  const moving = useValue(motion.speedKmh) > 0;

  function turnKey(ignitionOn: boolean) {
    motion.endDrive();
    motion.speedKmh.set(0);
    body.set({ignitionOn});
  }

  return (
    <Card title="The car" icon="car-door">
      <Toggle
        label="Door open"
        hint="A locked door is forced"
        on={state.doorOpen}
        onChange={doorOpen => body.set({doorOpen})}
      />
      <Toggle
        label="Trunk open"
        on={state.trunkOpen}
        onChange={trunkOpen => body.set({trunkOpen})}
      />
      <Toggle label="Ignition" on={state.ignitionOn} onChange={turnKey} />
      <Toggle
        label="Being towed"
        on={moving && !state.ignitionOn}
        onChange={towed => {
          turnKey(false);
          motion.speedKmh.set(towed ? TOW_KMH : 0);
        }}
      />
      <Toggle
        label="Tilted"
        on={state.tiltDeg > 0}
        onChange={tilted => body.set({tiltDeg: tilted ? TILT_DEG : 0})}
      />
    </Card>
  );
}

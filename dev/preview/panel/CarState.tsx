import type {BodyState} from '../../car/CarBody';
import {Chip} from '../parts/Chip';

/** The car as it truly is, whatever the app says. */
export const CarState = ({body}: {body: BodyState}) => (
  <div className="cluster" role="status" aria-label="The car’s true state">
    {body.locked ? (
      <Chip icon="lock" tone="primary" label="Locked" />
    ) : (
      <Chip icon="lock-open-variant" tone="good" label="Unlocked" />
    )}
    {body.engineRunning ? (
      <Chip icon="engine" tone="caution" label="Engine running" />
    ) : (
      <Chip icon="engine-off-outline" label="Engine off" />
    )}
    {body.immobilized && (
      <Chip icon="car-off" tone="danger" label="Immobilized" />
    )}
    {body.sirenOn && <Chip icon="alarm-light" tone="danger" label="Siren" />}
    {body.honks > 0 && (
      <Chip icon="bullhorn-outline" label={`Horn × ${body.honks}`} />
    )}
  </div>
);

import type {Car, Sensors} from '@fobless/unit';
import type {Disk} from '../standins/Disk';
import {Observable} from '../standins/Observable';

/** The car as it truly is. */
export interface BodyState extends Sensors {
  remoteStarted: boolean;
  immobilized: boolean;
  sirenOn: boolean;
  /** How often the horn and lights have gone off. */
  honks: number;
}

/** What a person can do to the car without the app. */
export type ByHand = Partial<
  Pick<Sensors, 'locked' | 'doorOpen' | 'trunkOpen' | 'ignitionOn' | 'tiltDeg'>
>;

export type Actuation = 'lock' | 'unlock' | 'trunk' | 'horn';

const PARKED: BodyState = {
  locked: true,
  doorOpen: false,
  trunkOpen: false,
  ignitionOn: false,
  engineRunning: false,
  batteryV: 12.6,
  tiltDeg: 0,
  remoteStarted: false,
  immobilized: false,
  sirenOn: false,
  honks: 0,
};

/** Doors, locks and engine. Opening a locked door stands for forcing it. */
export class CarBody {
  readonly state: Observable<BodyState>;
  /** Called each time the unit drives a motor or the horn, whether or not anything changes. */
  onActuation = (_actuation: Actuation): void => {};

  constructor(private readonly disk: Disk) {
    this.state = new Observable({
      ...PARKED,
      ...(JSON.parse(disk.get('body') ?? '{}') as Partial<BodyState>),
    });
  }

  set(changes: ByHand): void {
    this.change(changes);
  }

  /** The wiring that the unit sees, less `onChange`, which lasts only while the unit has power. */
  readonly wiring: Omit<Car, 'onChange'> = {
    read: () => {
      const {remoteStarted, immobilized, sirenOn, honks, ...sensors} =
        this.state.get();
      return sensors;
    },
    setLocked: locked => this.actuate(locked ? 'lock' : 'unlock', {locked}),
    openTrunk: () => this.actuate('trunk', {trunkOpen: true}),
    hornAndFlash: () =>
      this.actuate('horn', {honks: this.state.get().honks + 1}),
    setRemoteStart: remoteStarted => this.change({remoteStarted}),
    setImmobilizer: immobilized => this.change({immobilized}),
    setSiren: sirenOn => this.change({sirenOn}),
  };

  private actuate(actuation: Actuation, changes: Partial<BodyState>): void {
    this.onActuation(actuation);
    this.change(changes);
  }

  private change(changes: Partial<BodyState>): void {
    const next = {...this.state.get(), ...changes};
    next.engineRunning =
      (next.ignitionOn || next.remoteStarted) && !next.immobilized;
    next.batteryV = next.engineRunning ? 14.2 : PARKED.batteryV;
    const text = JSON.stringify(next);
    if (text !== JSON.stringify(this.state.get())) {
      this.disk.set('body', text);
      this.state.set(next);
    }
  }
}

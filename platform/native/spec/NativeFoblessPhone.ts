import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** In g, gravity included. */
export type Acceleration = {x: number; y: number; z: number};

/** What no library offers. Codegen reads this file, and android/ and ios/ implement it. */
export interface Spec extends TurboModule {
  /** Since the phone started, sleep included. */
  uptimeMs(): number;
  /** Starts `onAcceleration`, or starts it afresh. A phone with no sensor stays silent. */
  startAccelerometer(intervalMs: number): void;
  stopAccelerometer(): void;
  readonly onAcceleration: CodegenTypes.EventEmitter<Acceleration>;
  /** How long the system's own record has had the phone stationary, or 0. Only iOS keeps one. */
  stationaryForMs(): Promise<number>;
  /** Whether Android starts the app after a reboot, an update or a kill. */
  setStartsByItself(wanted: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FoblessPhone');

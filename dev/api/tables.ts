import type {
  KeyHolder,
  PhoneIdentity,
  Trip,
  TripPoint,
  UnitConfig,
  User,
  Vehicle,
  VehicleEvent,
  VehicleState,
} from '@fobless/protocol';
import type {SampleRecipe} from './sampleHistory';

export interface AccountRow {
  user: Omit<User, 'hasPassword'>;
  password: string | null;
  eventSeq: number;
}

/** A phone has one session at a time. */
export interface PhoneRow extends PhoneIdentity {
  id: string;
  accountId: string;
  token: string | null;
  expired: boolean;
}

export interface UnitRow {
  serial: string;
  code: string;
  /** Base64. */
  secret: string;
  epoch: number;
  config: UnitConfig;
  sealedConfig: string;
  /** The last report stored in this epoch. */
  reportSeq: number;
}

export type KeyRow = Omit<KeyHolder, 'name' | 'platform' | 'isThisPhone'>;

export interface TripRow extends Trip {
  points: TripPoint[];
}

export interface VehicleRow {
  facts: Omit<Vehicle, 'configVersion' | 'sealedConfig'>;
  keys: KeyRow[];
  state: VehicleState | null;
  events: VehicleEvent[];
  trips: TripRow[];
  sample: SampleRecipe | null;
}

interface SignInRow {
  email: string;
  code: string;
  token: string;
  expiresAt: number;
}

interface ChallengeRow {
  challenge: string;
  accountId: string;
  serial: string;
  expiresAt: number;
}

/** Plain JSON, so that a Disk can hold it. */
export interface Tables {
  accounts: AccountRow[];
  phones: PhoneRow[];
  signIns: SignInRow[];
  units: UnitRow[];
  challenges: ChallengeRow[];
  vehicles: VehicleRow[];
}

export const emptyTables = (): Tables => ({
  accounts: [],
  phones: [],
  signIns: [],
  units: [],
  challenges: [],
  vehicles: [],
});

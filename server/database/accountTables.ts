import type {
  PhoneIdentity,
  Preferences,
  VehicleSettings,
} from '@fobless/protocol';
import type {Generated, Selectable} from 'kysely';

/** Who owns what. */
export interface AccountTables {
  installation: {keyFingerprint: Uint8Array};
  accounts: Preferences & {
    id: Generated<string>;
    email: string;
    passwordHash: string | null;
    /** The `seq` of the account's latest event. */
    eventSeq: Generated<number>;
    createdAt: Generated<Date>;
  };
  phones: PhoneIdentity & {id: Generated<string>; accountId: string};
  sessions: {
    id: Generated<string>;
    phoneId: string;
    tokenHash: Uint8Array;
    expiresAt: Date;
  };
  signInMails: {
    tokenHash: Uint8Array;
    email: string;
    codeHash: Uint8Array;
    tries: Generated<number>;
    expiresAt: Date;
  };
  counters: {key: Uint8Array; count: number; expiresAt: Date};
  units: {
    serial: string;
    /** The factory secret and the pairing code, under ENCRYPTION_KEY. */
    sealedSecrets: Uint8Array;
    epoch: Generated<number>;
    configVersion: Generated<number>;
    sealedConfig: Uint8Array;
    wrongCodes: Generated<number>;
    pairingLockedUntil: Date | null;
    createdAt: Generated<Date>;
  };
  pairingChallenges: {
    challenge: string;
    accountId: string;
    serial: string;
    expiresAt: Date;
  };
  vehicles: VehicleSettings & {
    id: Generated<string>;
    ownerId: string;
    unitSerial: string;
    /** The configuration with which this ownership began. Earlier states are a past owner's. */
    firstConfigVersion: number;
    setupDone: Generated<boolean>;
    serviceUntil: Date | null;
    createdAt: Generated<Date>;
  };
  vehicleKeys: {
    vehicleId: string;
    phoneId: string;
    keyId: string;
    pairedAt: Generated<Date>;
    lastUsedAt: Date | null;
    revokedInVersion: number | null;
  };
}

export type AccountRow = Selectable<AccountTables['accounts']>;
export type VehicleRow = Selectable<AccountTables['vehicles']>;

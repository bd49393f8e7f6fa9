import {
  emailSchema,
  passwordSchema,
  toBase64,
  unownedConfig,
  type Clock,
  type FactoryCrypto,
} from '@fobless/protocol';
import {cloudOver} from '../../platform/cloud/cloudOver';
import type {CloudServices} from '../../src/services/Services';
import type {Disk} from '../standins/Disk';
import {Observable} from '../standins/Observable';
import {answerCall} from './answerCall';
import {refuse, type Backend, type CommandMode} from './backend';
import {closeExpiredFeeds, openFeed, tellOwner} from './feeds';
import {ensureAccount} from './handlers/signIn';
import {unitBySerial, vehicleBySerial} from './lookups';
import type {Mail} from './mail';
import type {SampleRecipe} from './sampleHistory';
import {emptyTables, type Tables} from './tables';
import {UnitLink, type LinkHandlers} from './UnitLink';

const DISK_NAME = 'tables';

interface Options {
  clock: Clock;
  crypto: FactoryCrypto;
  disk?: Disk;
  onMail?: (mail: Mail) => void;
}

/**
 * Stands in for the server, in a page or in Node. It has no lock-outs, rate
 * limits or retention. Only deadlines wait for the clock.
 */
export class MemoryApi {
  readonly commandMode = new Observable<CommandMode>('normal');
  readonly unitLink = {
    connect: (handlers: LinkHandlers) => new UnitLink(this.backend, handlers),
  };
  private readonly backend: Backend;

  constructor({clock, crypto, disk, onMail}: Options) {
    const stored = disk?.get(DISK_NAME);
    const tables = stored ? (JSON.parse(stored) as Tables) : emptyTables();
    this.backend = {
      clock,
      crypto,
      tables,
      feeds: new Set(),
      onlineUnits: new Map(),
      commands: new Map(),
      commandMode: this.commandMode,
      mail: mail =>
        onMail?.({at: clock.now(), code: null, link: null, ...mail}),
      save: () => disk?.set(DISK_NAME, JSON.stringify(tables)),
    };
  }

  cloudForPhone(): CloudServices {
    const {backend} = this;
    return cloudOver(
      {
        call: (name, input, token) => answerCall(backend, name, input, token),
        connect: (token, handlers) => openFeed(backend, token, handlers),
      },
      backend.clock,
    );
  }

  /** A unit that is already known stays as it is. */
  addUnit(unit: {serial: string; code: string; secret: Uint8Array}): void {
    const {serial, code, secret} = unit;
    if (!unitBySerial(this.backend, serial)) {
      this.backend.tables.units.push({
        serial,
        code,
        secret: toBase64(secret),
        epoch: 1,
        config: unownedConfig(0),
        sealedConfig: '',
        reportSeq: 0,
      });
      this.backend.save();
    }
  }

  /** An account that is already known gets this password. */
  addAccount({email, password}: {email: string; password: string}): void {
    const account = ensureAccount(this.backend, emailSchema.parse(email), {
      language: 'en',
      distanceUnit: 'km',
      timeZone: 'UTC',
    });
    account.password = passwordSchema.parse(password);
    this.backend.save();
  }

  expireSessions(): void {
    for (const phone of this.backend.tables.phones) {
      phone.expired = true;
    }
    closeExpiredFeeds(this.backend);
    this.backend.save();
  }

  /** Gives the unit's vehicle a made-up past, in place of any earlier one. */
  seedHistory(
    serial: string,
    wanted: Partial<Omit<SampleRecipe, 'vehicleId' | 'until'>>,
  ): void {
    const {backend} = this;
    const vehicle = vehicleBySerial(backend, serial) ?? refuse('not_found');
    const {
      alerts = 0,
      longTripMinutes = null,
      trips = longTripMinutes ? 1 : 0,
      around = vehicle.state?.position ?? {lat: 48, lon: 11},
    } = wanted;
    vehicle.sample = {
      vehicleId: vehicle.facts.id,
      until: backend.clock.now(),
      around,
      alerts,
      trips,
      longTripMinutes,
    };
    tellOwner(backend, vehicle, 'events');
    tellOwner(backend, vehicle, 'trips');
    backend.save();
  }
}

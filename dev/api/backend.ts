import {
  ApiError,
  toHex,
  type ApiErrorCode,
  type CheckedInputOf,
  type Clock,
  type Command,
  type EndpointName,
  type FactoryCrypto,
  type OutputOf,
  type Refusal,
  type ServerMessage,
} from '@fobless/protocol';
import type {LiveHandlers} from '../../src/services/LiveFeed';
import type {Observable} from '../standins/Observable';
import type {Mail} from './mail';
import type {AccountRow, PhoneRow, Tables, VehicleRow} from './tables';

export type CommandMode = 'normal' | 'refuse' | 'silent';

/** A phone's open live feed. */
export interface Feed {
  token: string;
  accountId: string;
  watched: string[];
  tell(news: (handlers: LiveHandlers) => void): void;
}

/** A unit that has logged in. */
export interface OnlineUnit {
  /** When the unit's uptime was 0, on the backend's clock. */
  startedAt: number;
  awaitedResults: Map<string, (refusal: Refusal | null) => void>;
  send(message: ServerMessage): void;
  drop(): void;
}

export interface Backend {
  clock: Clock;
  crypto: FactoryCrypto;
  tables: Tables;
  feeds: Set<Feed>;
  /** By serial. */
  onlineUnits: Map<string, OnlineUnit>;
  /** By vehicle and command id. */
  commands: Map<string, Promise<Command>>;
  commandMode: Observable<CommandMode>;
  mail(mail: Pick<Mail, 'to' | 'subject' | 'text'> & Partial<Mail>): void;
  save(): void;
}

/** Reading a part that the caller does not have refuses the call. */
export interface Caller {
  readonly phone: PhoneRow;
  readonly account: AccountRow;
  readonly vehicle: VehicleRow;
}

export type Handlers = {
  [Name in EndpointName]: (
    backend: Backend,
    input: CheckedInputOf<Name>,
    caller: Caller,
  ) => OutputOf<Name> | Promise<OutputOf<Name>>;
};

export function refuse(code: ApiErrorCode): never {
  throw new ApiError(code);
}

export const randomHex = ({crypto}: Backend, bytes: number): string =>
  toHex(crypto.randomBytes(bytes));

export const randomUuid = (backend: Backend): string =>
  randomHex(backend, 15).replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-');

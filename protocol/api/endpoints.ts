import type * as z from 'zod';
import {accountEndpoints} from './accountEndpoints';
import {historyEndpoints} from './historyEndpoints';
import {vehicleEndpoints} from './vehicleEndpoints';

export const endpoints = {
  ...accountEndpoints,
  ...vehicleEndpoints,
  ...historyEndpoints,
};

type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

export const ENDPOINT_NAMES = Object.keys(endpoints) as EndpointName[];

/** What a client passes. */
export type InputOf<Name extends EndpointName> = z.input<
  Endpoints[Name]['input']
>;
/** What a handler gets: checked, tidied, with defaults filled in. */
export type CheckedInputOf<Name extends EndpointName> = z.output<
  Endpoints[Name]['input']
>;
export type OutputOf<Name extends EndpointName> = z.output<
  Endpoints[Name]['output']
>;

import {ENDPOINT_NAMES, type EndpointName} from '@fobless/protocol';
import type {ApiCalls} from '../../src/services/Api';

type Call = (input: Record<string, unknown>) => Promise<unknown>;

/** One method an endpoint, each made by `callFor`. */
export function apiCalls(callFor: (name: EndpointName) => Call): ApiCalls {
  const calls: Partial<Record<EndpointName, Call>> = {};
  for (const name of ENDPOINT_NAMES) {
    calls[name] = callFor(name);
  }
  return calls as ApiCalls;
}

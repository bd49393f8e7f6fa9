import * as z from 'zod';
import {keyHolderSchema} from '../model/account';
import {commandSchema} from '../model/command';
import {
  codeSchema,
  counterSchema,
  serialSchema,
  shortIdSchema,
  timeSchema,
} from '../model/fields';
import {cloudStatusSchema} from '../model/state';
import {
  MAX_SERVICE_MINUTES,
  vehicleSchema,
  vehicleSettingsSchema,
} from '../model/vehicle';
import {nothing, ofVehicle, type Endpoint} from './endpoint';
import {keyProofSchema} from './proof';

const challenge = z.base64().length(24);

export const vehicleEndpoints = {
  readTime: {
    method: 'GET',
    path: '/v1/time',
    summary: "Read the server's clock, on which deadlines are set.",
    open: true,
    input: nothing,
    output: z.object({now: timeSchema}),
  },
  startPairing: {
    method: 'POST',
    path: '/v1/pairing-challenges',
    summary: 'Get a single-use challenge for a unit to answer.',
    input: z.object({serial: serialSchema}),
    output: z.object({challenge}),
  },
  registerUnit: {
    method: 'POST',
    path: '/v1/keys',
    summary:
      "Pair: register the unit to this account if it is free, and issue this phone's key.",
    input: z.object({
      serial: serialSchema,
      code: codeSchema,
      challenge,
      epoch: counterSchema,
      answer: z.base64().length(44),
    }),
    output: z.object({
      vehicle: vehicleSchema,
      keyId: shortIdSchema,
      secret: z.base64(),
    }),
  },
  listVehicles: {
    method: 'GET',
    path: '/v1/vehicles',
    summary:
      "List the account's vehicles, oldest first, and the status of each.",
    input: nothing,
    output: z.object({
      vehicles: z.array(vehicleSchema),
      statuses: z.array(cloudStatusSchema),
    }),
  },
  saveSettings: {
    method: 'PATCH',
    path: '/v1/vehicles/:vehicleId',
    summary: "Change some of a vehicle's settings.",
    input: ofVehicle.extend(vehicleSettingsSchema.partial().shape),
    output: vehicleSchema,
  },
  startServiceMode: {
    method: 'PUT',
    path: '/v1/vehicles/:vehicleId/service-mode',
    summary: 'Pause passive entry, remote start and tow alerts.',
    input: ofVehicle.extend({
      minutes: z.int().min(1).max(MAX_SERVICE_MINUTES),
      proof: keyProofSchema,
    }),
    output: vehicleSchema,
  },
  endServiceMode: {
    method: 'DELETE',
    path: '/v1/vehicles/:vehicleId/service-mode',
    summary: 'End service mode now.',
    input: ofVehicle,
    output: vehicleSchema,
  },
  unpair: {
    method: 'POST',
    path: '/v1/vehicles/:vehicleId/unpairing',
    summary:
      "Revoke every key, delete the vehicle's history and free its unit.",
    input: ofVehicle.extend({proof: keyProofSchema}),
    output: z.object({
      /** The unowned configuration, for the phone to carry to a unit that is offline. */
      sealedConfig: z.base64(),
    }),
  },
  listKeyHolders: {
    method: 'GET',
    path: '/v1/vehicles/:vehicleId/keys',
    summary:
      'List the phones with a live key, and those whose removal the unit has yet to confirm.',
    input: ofVehicle,
    output: z.object({holders: z.array(keyHolderSchema)}),
  },
  readStatus: {
    method: 'GET',
    path: '/v1/vehicles/:vehicleId/state',
    summary:
      "Read the car's last reported state, and whether its unit is online.",
    input: ofVehicle,
    output: cloudStatusSchema,
  },
  sendCommand: {
    method: 'POST',
    path: '/v1/vehicles/:vehicleId/commands',
    summary:
      'Send a command and wait for its outcome, until `expiresAt` at most. A repeated id acts once. Nothing queues for an offline car.',
    input: commandSchema.pick({vehicleId: true, id: true, type: true}).extend({
      /** On the server's clock: 10 s after the tap. */
      expiresAt: timeSchema,
      proof: keyProofSchema.optional(),
    }),
    /** Every refusal of the command itself is a `failed` command, not an error response. */
    output: z.object({command: commandSchema, status: cloudStatusSchema}),
  },
} as const satisfies Record<string, Endpoint>;

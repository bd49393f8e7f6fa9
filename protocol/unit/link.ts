import * as z from 'zod';
import {commandTypeSchema, refusalSchema} from '../model/command';
import {
  counterSchema,
  serialSchema,
  shortIdSchema,
  timeSchema,
} from '../model/fields';
import {snapshotSchema} from '../model/state';
import {reportSchema} from './reports';

/** The unit's WebSocket to the server: one JSON text message at a time. */
export const LINK_PATH = '/v1/unit';
export const MAX_LINK_MESSAGE_BYTES = 64 * 1024;
export const MAX_REPORTS_PER_MESSAGE = 100;

/** Keeps its number, so that the server can acknowledge it and the outbox moves on. */
const unreadableReportSchema = z
  .object({seq: counterSchema})
  .transform(({seq}) => ({kind: 'unreadable' as const, seq}));

const unitMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    serial: serialSchema,
    epoch: counterSchema,
    answer: z.base64().length(44),
    configVersion: counterSchema,
    uptimeMs: timeSchema,
  }),
  z.object({type: z.literal('state'), state: snapshotSchema}),
  z.object({
    type: z.literal('reports'),
    ownershipId: z.uuid(),
    /** In rising order. A unit sends no more until these are acknowledged. */
    reports: z
      .array(z.union([reportSchema, unreadableReportSchema]))
      .min(1)
      .max(MAX_REPORTS_PER_MESSAGE),
  }),
  z.object({
    type: z.literal('result'),
    commandId: shortIdSchema,
    refusal: refusalSchema.nullable(),
    state: snapshotSchema,
  }),
  z.object({type: z.literal('ping'), uptimeMs: timeSchema}),
]);
export type UnitMessage = z.infer<typeof unitMessageSchema>;

const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('challenge'), challenge: z.base64().length(24)}),
  z.object({
    type: z.literal('welcome'),
    now: timeSchema,
    /** Set when the hello named an older version than the server holds. */
    sealedConfig: z.base64().nullable(),
  }),
  z.object({type: z.literal('config'), sealedConfig: z.base64()}),
  z.object({
    type: z.literal('command'),
    commandId: shortIdSchema,
    cmd: commandTypeSchema,
    /** The key whose proof the server checked, if there was one. */
    keyId: shortIdSchema.nullable(),
    /** On the unit's own uptime, which the server knows from hello and ping. */
    deadlineUptimeMs: z.int(),
  }),
  /** Every report up to `seq` is committed, or discarded for good. */
  z.object({type: z.literal('ack'), seq: counterSchema}),
  z.object({type: z.literal('pong'), now: timeSchema}),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;

const parserFor =
  <Message>(schema: z.ZodType<Message>) =>
  (text: string): Message | null => {
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      return null;
    }
  };

/** Null for anything malformed. */
export const parseUnitMessage = parserFor(unitMessageSchema);
export const parseServerMessage = parserFor(serverMessageSchema);

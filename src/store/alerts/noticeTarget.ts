import {eventSchema} from '@fobless/protocol';
import * as z from 'zod';

const LINK_START = 'fobless://notice?target=';

/** What a tap opens: a tab, or an event's map. The event travels whole, so that needs no connection. */
const targetSchema = z.object({
  vehicleId: z.string(),
  opens: z.union([
    z.enum(['Home', 'Alerts']),
    eventSchema.extend({seq: z.int()}),
  ]),
});
export type NoticeTarget = z.infer<typeof targetSchema>;

export const linkTo = (target: NoticeTarget): string =>
  LINK_START + encodeURIComponent(JSON.stringify(target));

export function targetOf(link: string): NoticeTarget | null {
  try {
    return targetSchema.parse(
      JSON.parse(decodeURIComponent(link.replace(LINK_START, ''))),
    );
  } catch {
    return null;
  }
}

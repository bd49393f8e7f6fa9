import {lineSchema, type LatLon} from '@fobless/protocol';
import * as z from 'zod';

const TIMEOUT_MS = 3000;
const MAX_NAME_LENGTH = 100;

const part = lineSchema('A name', 0, Infinity)
  .transform(text => Array.from(text).slice(0, MAX_NAME_LENGTH).join(''))
  .optional();

const answerSchema = z.object({
  address: z
    .object({road: part, city: part, town: part, village: part, hamlet: part})
    .default({}),
});

/** The street and town of a place, from the operator's own Nominatim server. */
export async function askNominatim(
  serverUrl: string,
  {lat, lon}: LatLon,
): Promise<string | null> {
  const response = await fetch(
    `${serverUrl.replace(/\/$/, '')}/reverse?format=jsonv2&zoom=17&lat=${lat.toFixed(6)}&lon=${lon.toFixed(6)}`,
    {
      headers: {'user-agent': 'Fobless'},
      // Positions go to the server that the operator named, and no other.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    },
  );
  if (!response.ok) {
    throw new Error(`Nominatim answered with status ${response.status}.`);
  }
  // The parser's own error would quote the answer, and with it a position.
  const answer = await response.json().catch(() => {
    throw new Error('Nominatim did not answer in JSON.');
  });
  const {address} = answerSchema.parse(answer);
  const town =
    address.city ?? address.town ?? address.village ?? address.hamlet;
  return [address.road, town].filter(Boolean).join(', ') || null;
}

import type {LatLon} from '@fobless/protocol';
import * as z from 'zod';

const TIMEOUT_MS = 3000;

const part = z
  .string()
  .transform(text =>
    text
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, 100),
  )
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
  const {address} = answerSchema.parse(await response.json());
  const town =
    address.city ?? address.town ?? address.village ?? address.hamlet;
  return [address.road, town].filter(Boolean).join(', ') || null;
}

import * as z from 'zod';

/** One call of the API. The server, its OpenAPI page and every client are built from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` takes that input. Other inputs go in the query of a GET, or else the JSON body. */
  path: string;
  summary: string;
  /** Takes no session. */
  open?: true;
  input: z.ZodObject;
  output: z.ZodType;
}

export const pathParamsOf = ({path}: Pick<Endpoint, 'path'>): string[] =>
  path
    .split('/')
    .flatMap(part => (part.startsWith(':') ? [part.slice(1)] : []));

export const nothing = z.object({});
export const ofVehicle = z.object({vehicleId: z.uuid()});

export const paging = (usual: number, most: number) => ({
  /** The `nextCursor` of the page before. */
  cursor: z.string().max(100).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(most, `A page holds at most ${most} items.`)
    .default(usual),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});

import {codeSchema, serialSchema, toHex} from '@fobless/protocol';
import Papa from 'papaparse';
import * as z from 'zod';
import {secretTextSchema} from '../crypto/secretText';
import {OperatorError} from '../OperatorError';
import {csvRows} from './csvRows';
import type {FactoryUnit} from './factorySecrets';

const MAX_FAULTS_SHOWN = 20;
const AS_TEXT = 'Format the column as text, and fill it again from the source.';
const EXPONENT = /^\d([.,]\d+)?E\+\d+$/i;

const cell = (name: string) =>
  z
    .string(`The ${name} is missing.`)
    // Spreadsheets mark digits as text with '0123 or ="0123".
    .overwrite(text =>
      text
        .normalize('NFKC')
        .trim()
        .replace(/^'|^="(.*)"$/, '$1'),
    )
    .min(1, `The ${name} is missing.`)
    .refine(
      text => !EXPONENT.test(text),
      `A spreadsheet has rounded the ${name} as a number. ${AS_TEXT}`,
    );

const rowSchema = z.object({
  serial: cell('serial').pipe(serialSchema),
  code: cell('code')
    .refine(
      code => !/^\d{1,5}$/.test(code),
      `The code has under 6 digits: a spreadsheet may have dropped its leading zeros. ${AS_TEXT}`,
    )
    // As a typed code, 1234.00 would pass for 123400.
    .refine(
      code => !/^[\d,]+\.\d{1,2}$|^\d{1,2}\.\d{4,}$/.test(code),
      `A spreadsheet has given the code decimals. ${AS_TEXT}`,
    )
    .pipe(codeSchema),
  secret: cell('secret').pipe(
    secretTextSchema('The secret is 32 random bytes, in hex or base64.'),
  ),
});

type Row = {row: number; unit: FactoryUnit};
type Fault = [row: number, message: string];

function* repeats(rows: Row[]): Iterable<Fault> {
  const firstRowOf = new Map<string, number>();
  for (const {row, unit} of rows) {
    const values = {serial: unit.serial, secret: toHex(unit.secret)};
    for (const [name, value] of Object.entries(values)) {
      const first = firstRowOf.get(value);
      if (first) {
        yield [row, `The ${name} is also in row ${first}.`];
        break;
      }
      firstRowOf.set(value, row);
    }
  }
}

/** Digits-only serials of different lengths are what is left when a spreadsheet drops zeros. */
function shortenedSerials(rows: Row[]): Fault[] {
  const numeric = rows.filter(({unit}) => /^\d+$/.test(unit.serial));
  const width = numeric.reduce(
    (most, {unit}) => Math.max(most, unit.serial.length),
    0,
  );
  return numeric
    .filter(({unit}) => unit.serial.length < width)
    .map(({row}) => [
      row,
      `The serial is shorter than others: a spreadsheet may have dropped its leading zeros. ${AS_TEXT}`,
    ]);
}

function refuse(faults: Fault[]): never {
  const shown = faults
    .sort(([a], [b]) => a - b)
    .slice(0, MAX_FAULTS_SHOWN)
    .map(([row, message]) => `Row ${row}: ${message}\n`);
  const more = faults.length - shown.length;
  throw new OperatorError(
    `${shown.join('')}${more > 0 ? `And ${more} more. ` : ''}Nothing was added.`,
  );
}

/** Gives every unit in the file, or throws with the rows at fault. No message quotes a secret. */
export function readFactoryCsv(text: string): FactoryUnit[] {
  const rows: Row[] = [];
  const unreadable: Fault[] = [];
  for (const {row, values} of csvRows(text)) {
    const {data: unit, error} = rowSchema.safeParse(values);
    if (error) {
      error.issues.forEach(({message}) => unreadable.push([row, message]));
    } else {
      rows.push({row, unit});
    }
  }
  const faults = [...unreadable, ...repeats(rows), ...shortenedSerials(rows)];
  if (faults.length > 0) {
    refuse(faults);
  }
  if (rows.length === 0) {
    throw new OperatorError('The file has no units under its header row.');
  }
  return rows.map(({unit}) => unit);
}

export const writeFactoryCsv = (units: FactoryUnit[]): string =>
  `${Papa.unparse(
    units.map(unit => ({...unit, secret: toHex(unit.secret)})),
    {columns: ['serial', 'code', 'secret'], newline: '\n'},
  )}\n`;

import {codeSchema, serialSchema, toHex} from '@fobless/protocol';
import Papa from 'papaparse';
import * as z from 'zod';
import {secretTextSchema} from '../crypto/secretText';
import {OperatorError} from '../OperatorError';
import type {FactoryUnit} from './factorySecrets';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 50;
const MAX_FAULTS_SHOWN = 20;

/** Matched against a heading's letters alone, in lower case. */
const HEADINGS = {
  serial: /^(unit)?serial(number|no)?$/,
  code: /^(pairing)?code$/,
  secret: /^(factory)?secret(hex|base)?$/,
};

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

const isHeading = (pattern: RegExp) => (text: string) =>
  pattern.test(
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^a-z]/g, ''),
  );

const isHeader = (cells: string[]) =>
  Object.values(HEADINGS).every(pattern => cells.some(isHeading(pattern)));

function columnOf(header: string[], name: keyof typeof HEADINGS): number {
  const matches = isHeading(HEADINGS[name]);
  if (header.filter(matches).length > 1) {
    throw new OperatorError(`The file has more than one ${name} column.`);
  }
  return header.findIndex(matches);
}

/** The separator is the one under which a header row appears. */
function readTable(text: string) {
  const parse = (delimiter: string, preview = 0) =>
    Papa.parse<string[]>(text, {delimiter, preview});
  const separator = SEPARATORS.find(candidate =>
    parse(candidate, MAX_TITLE_ROWS).data.some(isHeader),
  );
  if (!separator) {
    throw new OperatorError(
      'The file has no header row with the columns serial, code and secret. It must be saved as CSV in UTF-8.',
    );
  }
  const {data, errors} = parse(separator);
  if (errors[0]) {
    throw new OperatorError(
      `Row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}.`,
    );
  }
  return data;
}

/** Yields the rows under a header, numbered as a spreadsheet shows them. Joined files have several headers. */
function* rowsOf(table: string[][]) {
  let columns: number[] | undefined;
  for (const [index, cells] of table.entries()) {
    if (isHeader(cells)) {
      columns = (['serial', 'code', 'secret'] as const).map(name =>
        columnOf(cells, name),
      );
    } else if (columns && cells.some(text => text.trim())) {
      const [serial, code, secret] = columns.map(column => cells[column]);
      yield {row: index + 1, values: {serial, code, secret}};
    }
  }
}

/** Digits-only serials of different lengths are what is left when a spreadsheet drops zeros. */
function lostZerosOfSerials(rowOf: Map<string, number>): string[] {
  const numeric = [...rowOf].filter(([serial]) => /^\d+$/.test(serial));
  const width = numeric.reduce((most, [{length}]) => Math.max(most, length), 0);
  return numeric
    .filter(([serial]) => serial.length < width)
    .map(
      ([, row]) =>
        `Row ${row}: The serial is shorter than others: a spreadsheet may have dropped its leading zeros. ${AS_TEXT}`,
    );
}

/** Gives every unit in the file, or throws with the rows at fault. No message quotes a secret. */
export function readFactoryCsv(text: string): FactoryUnit[] {
  const units: FactoryUnit[] = [];
  const rowOf = new Map<string, number>();
  let faults: string[] = [];
  for (const {row, values} of rowsOf(readTable(text.replace(/\r\n?/g, '\n')))) {
    const {data: unit, error} = rowSchema.safeParse(values);
    if (error) {
      faults.push(...error.issues.map(({message}) => `Row ${row}: ${message}`));
    } else if (rowOf.has(unit.serial)) {
      faults.push(
        `Row ${row}: The serial ${unit.serial} is also in row ${rowOf.get(unit.serial)}.`,
      );
    } else {
      rowOf.set(unit.serial, row);
      units.push(unit);
    }
  }
  faults = faults.concat(lostZerosOfSerials(rowOf));
  if (faults.length > 0) {
    const more = faults.splice(MAX_FAULTS_SHOWN).length;
    const closing = `${more > 0 ? `And ${more} more. ` : ''}Nothing was added.`;
    throw new OperatorError([...faults, closing].join('\n'));
  }
  if (units.length === 0) {
    throw new OperatorError('The file has no units under its header row.');
  }
  return units;
}

export const writeFactoryCsv = (units: FactoryUnit[]): string =>
  `${Papa.unparse(
    units.map(unit => ({...unit, secret: toHex(unit.secret)})),
    {columns: ['serial', 'code', 'secret'], newline: '\n'},
  )}\n`;

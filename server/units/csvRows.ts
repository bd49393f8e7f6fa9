import Papa from 'papaparse';
import {OperatorError} from '../OperatorError';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 50;
const SECRET_LIKE = /[\w+/-]{43}/;

/** Matched against a heading's letters alone, in lower case. */
const HEADINGS = {
  serial: /^(unit)?serial(number|no)?$/,
  code: /^(pairing)?code$/,
  secret: /^(factory)?secret(hex|base)?$/,
};

const isHeading = (pattern: RegExp) => (text: string) =>
  pattern.test(
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^a-z]/g, ''),
  );

const isHeader = (cells: string[]) =>
  Object.values(HEADINGS).every(pattern => cells.some(isHeading(pattern)));

const columnsOf = (header: string[]) =>
  Object.entries(HEADINGS).map(([name, pattern]) => {
    if (header.filter(isHeading(pattern)).length > 1) {
      throw new OperatorError(`The file has more than one ${name} column.`);
    }
    return header.findIndex(isHeading(pattern));
  });

/** The separator is the one under which a header row appears: a title would mislead a guess. */
function readTable(text: string): string[][] {
  const parse = (delimiter: string, preview = 0) =>
    Papa.parse<string[]>(text, {delimiter, preview});
  const separator = SEPARATORS.find(candidate =>
    parse(candidate, MAX_TITLE_ROWS).data.some(isHeader),
  );
  // Read as UTF-8, a UTF-16 header has a NUL after each letter and would still match.
  if (!separator || text.includes('\0')) {
    throw new OperatorError(
      'The file has no header row with the columns serial, code and secret. It must be saved as CSV in UTF-8.',
    );
  }
  const {data, errors} = parse(separator);
  const [fault] = errors;
  if (fault) {
    throw new OperatorError(`Row ${(fault.row ?? 0) + 1}: ${fault.message}.`);
  }
  return data;
}

/** Yields the rows under a header, numbered as a spreadsheet shows them. Joined files have several headers. */
export function* csvRows(text: string) {
  let columns: number[] | undefined;
  let row = 0;
  for (const cells of readTable(text.replace(/\r\n?/g, '\n'))) {
    row++;
    if (isHeader(cells)) {
      columns = columnsOf(cells);
    } else if (columns && cells.some(cell => cell.trim())) {
      const [serial, code, secret] = columns.map(column => cells[column]);
      yield {row, values: {serial, code, secret}};
    } else if (cells.length > 2 && cells.some(cell => SECRET_LIKE.test(cell))) {
      throw new OperatorError(`Row ${row}: A unit stands above the header.`);
    }
  }
}

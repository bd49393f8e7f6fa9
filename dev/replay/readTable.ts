import Papa from 'papaparse';

/** Longer than any drive or stay. A replay steps through every second of it. */
const LONGEST_HOURS = 48;

const BLANK = /^(|-|n\/?a|#n\/a|nan|null|none)$/i;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^\d{1,3}([\s,.'’])\d{3}(\1\d{3})*$/;

const tidyName = (cell: string) => cell.toLowerCase().replace(/[^a-z0-9]/g, '');

/** One row of numbers. Its errors name the line, the column and the value. */
class Row<Column extends string> {
  constructor(
    private readonly line: number,
    private readonly cell: (column: Column) => string,
  ) {}

  optional(column: Column): number | null {
    const text = this.cell(column);
    if (BLANK.test(text)) {
      return null;
    }
    const plain = text.replace('−', '-').replace(',', '.');
    return DECIMAL.test(plain)
      ? Number(plain)
      : this.fail(`${column} is "${text}", which is not a plain number`);
  }

  number(column: Column): number {
    return this.optional(column) ?? this.fail(`${column} is empty`);
  }

  /** Milliseconds are whole, so "1,500" can only be fifteen hundred. */
  milliseconds(column: Column): number {
    const text = this.cell(column);
    return GROUPED.test(text) && !text.startsWith('0')
      ? Number(text.replace(/\D/g, ''))
      : Math.round(this.number(column));
  }

  fail(cause: string): never {
    throw new Error(`Line ${this.line}: ${cause}.`);
  }
}

/** Reads a CSV as spreadsheets save it: any separator and column order, with titles above and empty rows between. */
export function readTable<Column extends string>(
  text: string,
  required: Column[],
  optional: Column[] = [],
): Row<Column>[] {
  const lines = text.split(/\r\n|\r|\n/);
  const holdsColumns = (cells: string[]) =>
    required.every(column => cells.map(tidyName).includes(tidyName(column)));
  const headerAt = lines
    .slice(0, 100)
    .findIndex(line => holdsColumns(Papa.parse<string[]>(line).data[0] ?? []));
  if (headerAt < 0) {
    throw new Error(
      `No row names the columns ${required.join(', ')}. The file must be CSV in UTF-8, with a header.`,
    );
  }
  const {delimiter} = Papa.parse(lines[headerAt]!).meta;
  const [header = [], ...body] = Papa.parse<string[]>(
    lines.slice(headerAt).join('\n'),
    {delimiter},
  ).data;
  const names = header.map(tidyName);
  const places = new Map(
    [...required, ...optional].map(column => [
      column,
      names.indexOf(tidyName(column)),
    ]),
  );
  return body.flatMap((cells, index) => {
    const row = new Row<Column>(
      headerAt + index + 2,
      column => cells[places.get(column)!]?.trim() ?? '',
    );
    if (
      cells.join('').trim() === '' ||
      cells[0]?.startsWith('#') ||
      holdsColumns(cells)
    ) {
      return [];
    }
    return cells.slice(names.length).join('').trim() === ''
      ? [row]
      : row.fail('there are more values than columns');
  });
}

/** Puts a recording in the order of time, and refuses an empty or endless one. */
export function inTimeOrder<T extends {tMs: number}>(rows: T[]): T[] {
  const sorted = rows.toSorted((a, b) => a.tMs - b.tMs);
  if (sorted.length === 0) {
    throw new Error('The file holds no readings.');
  }
  if (sorted.at(-1)!.tMs - sorted[0]!.tMs > LONGEST_HOURS * 3_600_000) {
    throw new Error(
      `The recording spans more than ${LONGEST_HOURS} hours. Check its first and last times.`,
    );
  }
  return sorted;
}

import {createHash} from 'node:crypto';
import {readFactoryCsv, writeFactoryCsv} from './factoryCsv';

const secretOf = (seed: string) => createHash('sha256').update(seed).digest();
const UNITS = [
  {serial: 'FB-0001', code: '004217', secret: secretOf('a')},
  {serial: 'FB-0002', code: '930561', secret: secretOf('b')},
];
const A = secretOf('a').toString('hex');
const B = secretOf('b').toString('hex');
const HEADER = 'serial,code,secret\n';
const CLEAN = `${HEADER}FB-0001,004217,${A}\nFB-0002,930561,${B}\n`;

test('writes what it reads', () => {
  expect(writeFactoryCsv(UNITS)).toBe(CLEAN);
  expect(readFactoryCsv(CLEAN)).toEqual(UNITS);
});

test.each(
  Object.entries({
    semicolons: CLEAN.replaceAll(',', ';'),
    tabs: CLEAN.replaceAll(',', '\t'),
    'a byte order mark and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
    'mixed line ends': CLEAN.replace('\n', '\r\n'),
    'a title with another separator': `sep=;\nBatch 7, March, line 2;;\n;;\n${CLEAN.replaceAll(',', ';')}`,
    'empty rows': CLEAN.replaceAll('\n', '\n\n, ,\n'),
    'spaces and other letter case': CLEAN.toUpperCase()
      .replaceAll('FB', 'fb')
      .replaceAll(',', ' , '),
    'other columns in another order': `Note,Factory secret,Pairing_Code,Serial No.\n"a, b",${A},004217,FB-0001\n,${B},930561,FB-0002`,
    'codes marked as text': CLEAN.replace('004217', '="004217"').replace(
      '930561',
      "'930561",
    ),
    'codes in groups': CLEAN.replace('004217', '004 217').replace(
      '930561',
      '930-561',
    ),
    'a secret in base64': CLEAN.replace(A, secretOf('a').toString('base64')),
    'a second file joined on': `${HEADER}FB-0001,004217,${A}\n\ufeffcode,serial,secret\n930561,FB-0002,${B}\n`,
  }),
)('reads a file with %s', (_name, text) => {
  expect(readFactoryCsv(text)).toEqual(UNITS);
});

test.each([
  [/^Row 2: .*dropped its leading zeros/, CLEAN.replace('004217', '4217')],
  [/^Row 2: .*given the code decimals/, CLEAN.replace('004217', '4217.00')],
  [/^Row 3: .*rounded the serial/, CLEAN.replace('FB-0002', '1.23457E+11')],
  [
    /^Row 2: The serial .*leading zeros/,
    CLEAN.replace('FB-0001', '9999').replace('FB-0002', '10000'),
  ],
  [/^Row 3: The serial is also in row 2/, CLEAN.replace('FB-0002', 'fb-0001')],
  [/^Row 3: The secret is also in row 2/, CLEAN.replace(B, A)],
  [/^Row 3: The secret is 32 random bytes/, CLEAN.slice(0, -5)],
  [/^Row 3: The secret is 32 random bytes/, CLEAN.replace(B, B.slice(0, 43))],
  [/^Row 2: The secret is 32 random bytes/, CLEAN.replace(A, 'f'.repeat(64))],
  [/^Row 3: The secret is missing/, CLEAN.replace(`,${B}`, '')],
  [/^Row 2: Quoted field unterminated/, CLEAN.replace('FB-0001', '"FB-0001')],
  [
    /^Row 1: .*above the header/,
    `FB-0002,930561,${B}\n${HEADER}FB-0001,004217,${A}`,
  ],
  [/more than one code column/, CLEAN.replace('secret', 'secret,code')],
  [/no header row/, CLEAN.replace(HEADER, '')],
  [
    /saved as CSV in UTF-8/,
    Buffer.from(`\ufeff${CLEAN}`, 'utf16le').toString(),
  ],
  [/no units/, HEADER],
])('refuses a file with %s', (message, text) => {
  expect(() => readFactoryCsv(text)).toThrow(message);
  expect(() => readFactoryCsv(text)).not.toThrow(/[0-9a-f]{16}/);
});

test('lists the first 20 faults and counts the rest', () => {
  expect(() => readFactoryCsv(HEADER + `FB-0001,1,${A}\n`.repeat(25))).toThrow(
    /Row 21: .*\nAnd 5 more\. Nothing was added\.$/,
  );
});

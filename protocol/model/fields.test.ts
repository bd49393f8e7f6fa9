import {emailSchema} from './account';
import {codeSchema, e164Schema, serialSchema} from './fields';
import {vehicleSettingsSchema} from './vehicle';

const {nickname} = vehicleSettingsSchema.shape;

it.each([
  [emailSchema, '  Owner@Example.COM ', 'owner@example.com'],
  [codeSchema, ' 012 345 ', '012345'],
  [codeSchema, '012-345', '012345'],
  [codeSchema, '０１２３４５', '012345'],
  [serialSchema, ' fb-00a1 ', 'FB-00A1'],
  [nickname, '  Blue \n van\u0000 ', 'Blue van'],
  [nickname, '🚗'.repeat(30), '🚗'.repeat(30)],
])('tidies what people type (%#)', (schema, typed, clean) => {
  expect(schema.parse(typed)).toBe(clean);
});

it.each([
  [emailSchema, 'owner@', 'That is not an e-mail address.'],
  [codeSchema, '12345', 'The code has 6 digits.'],
  [nickname, '   ', 'A nickname has 1 to 30 characters.'],
  [nickname, 'x'.repeat(31), 'A nickname has 1 to 30 characters.'],
  [e164Schema, '+1234567', 'A phone number is a + and 8 to 15 digits.'],
  [
    e164Schema,
    '+1234567890123456',
    'A phone number is a + and 8 to 15 digits.',
  ],
])('names the cause of a refusal (%#)', (schema, typed, message) => {
  expect(schema.safeParse(typed).error?.issues[0].message).toBe(message);
});

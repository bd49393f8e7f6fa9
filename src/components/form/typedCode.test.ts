import {typedCode} from './typedCode';

test.each([
  ['12', '1', '12'],
  ['1', '12', '1'],
  ['12x', '12', '12'],
  ['012 345', '', '012345'],
  ['012-345\n', '', '012345'],
  ['０１２３４５', '', '012345'],
  ['Your code is 012345. It lasts 15 minutes.', '', '012345'],
  ['99012345', '99', '012345'],
  ['999999012345', '999999', '012345'],
  ['0123456', '012345', '012345'],
])('%j after %j is %j', (text, before, code) => {
  expect(typedCode(text, before)).toBe(code);
});

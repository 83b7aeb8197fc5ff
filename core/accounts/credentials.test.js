import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { validateCredentials } from './credentials.js';
import { encodeLinkCode, formatLinkCode, LINK_CODE_LENGTH } from './linkCode.js';

const parseCode = (code) => validateCredentials('LINK_CODE', { code }).values?.code;

test.each([' Depot@Example.COM ', 'depot @example. com', 'depot@example.com\u00A0\u200B\n'])(
  'normalizes the email %j and leaves the password as typed',
  (email) => {
    const { values } = validateCredentials('PASSWORD', { email, password: ' Pass word ' });
    expect(values).toEqual({ email: 'depot@example.com', password: ' Pass word ' });
  }
);

test('accepts apostrophes and tags in an email', () => {
  const email = "driver's+bus@depot.example.com";
  expect(validateCredentials('PASSWORD_RESET', { email }).values).toEqual({ email });
});

test('reports one message per invalid field', () => {
  expect(validateCredentials('NEW_ACCOUNT', { email: 'depot', password: 'short' })).toEqual({
    values: null,
    errors: {
      email: 'Enter an email address, like name@example.com.',
      password: 'Use at least 8 characters.',
    },
  });
});

test.each([
  '7K2M-Q9XD-01TB',
  ' 7k2m q9xd o1tb\n',
  '7K2M–Q9XD—OITB',
  '7k2mq9xd0ltb',
  '７Ｋ２Ｍ－Ｑ９ＸＤ－０１ＴＢ',
])('normalizes the link code %j', (code) => {
  expect(parseCode(code)).toBe('7K2MQ9XD01TB');
});

test('refuses a link code of the wrong length', () => {
  expect(validateCredentials('LINK_CODE', { code: '7K2M-Q9XD' }).errors.code).toMatch(/12 letters/);
});

test('normalization changes no generated code', () => {
  const bytesArbitrary = fc.uint8Array({
    minLength: LINK_CODE_LENGTH,
    maxLength: LINK_CODE_LENGTH,
  });
  fc.assert(
    fc.property(bytesArbitrary.map(encodeLinkCode), (code) => {
      expect(parseCode(formatLinkCode(code).toLowerCase())).toBe(code);
    }),
    { seed: 1 }
  );
});

test('a link code holds 60 bits', () => {
  expect(Math.log2(new Set(encodeLinkCode(range(256))).size) * LINK_CODE_LENGTH).toBe(60);
});

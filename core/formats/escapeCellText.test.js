import { escapeCellText } from './escapeCellText.js';

test.each([
  ...[
    '=1+1',
    '-5',
    '007',
    '12/12',
    '1E5',
    '1,000',
    '1 1/2',
    '$5',
    '5 €',
    '(12)',
    '5%',
    '123456789012',
  ],
  ...['1 May', 'May 1', 'Sept 11', '3. März', '8 mai 1945', '1-Jan-27', '2027-01-07T08:00'],
  ...['10 AM', '10 p.m.', '7:30', 'TRUE', 'false', 'Wahr', '#N/A', '#REF!'],
])('"%s" would be converted, so it gets an apostrophe', (text) => {
  expect(escapeCellText(text)).toBe(`'${text}`);
});

test.each([
  '',
  '12',
  '12A',
  '15 College',
  'Stop 3',
  'May Street',
  '1 May Square',
  'E 5th',
  'True North',
  '5号',
])('"%s" stays as it is', (text) => {
  expect(escapeCellText(text)).toBe(text);
});

import * as fc from 'fast-check';

import { createFeedFields, validateFeedFields } from './feedDetails.js';
import { formatServiceDays } from '../../records/serviceDays.js';

const FIELDS = {
  agencyName: 'Town Buses',
  agencyUrl: 'buses.example.com',
  serviceDays: ['monday'],
  startDate: '1 Jan 2020',
  endDate: '31 Dec 2030',
};
const validateChanges = (changes) => validateFeedFields({ ...FIELDS, ...changes });

test.each([
  ['2027-01-07', '2027-01-07'],
  ['2027/1/7', '2027-01-07'],
  ['20270107', '2027-01-07'],
  ['２０２７年１月７日', '2027-01-07'],
  [' 7 jan 2027 ', '2027-01-07'],
  ['07-Jan-27', '2027-01-07'],
  ['Thursday, January 7th, 2027', '2027-01-07'],
  ['1st of Sept. 2027', '2027-09-01'],
  ['7.1.2027', '2027-01-07'],
  ['25/12/2027', '2027-12-25'],
  ['12/25/27', '2027-12-25'],
  ['25122027', '2027-12-25'],
  ['3/3/2027', '2027-03-03'],
])('reads the date %s', (startDate, expectedDate) => {
  expect(validateChanges({ startDate }).values.startDate).toBe(Date.parse(expectedDate));
});

test.each(['', 'soon', '29 Feb 2027', '7 Jan', '13/13/2027', '7 Jan 202'])(
  'rejects the date "%s"',
  (startDate) => {
    expect(validateChanges({ startDate }).errors).toEqual({
      startDate: expect.stringContaining('day, month and year'),
    });
  }
);

test('an ambiguous date names both interpretations', () => {
  expect(validateChanges({ startDate: '01/02/2027' }).errors.startDate).toContain(
    '1 Feb 2027 or 2 Jan 2027'
  );
});

test('reports every invalid field at once', () => {
  const changes = { agencyName: ' ', agencyUrl: '', serviceDays: [], endDate: '1 Jan 2019' };
  expect(Object.keys(validateChanges(changes).errors)).toEqual(Object.keys(changes));
});

test.each([
  ['www.example.com', 'https://www.example.com'],
  [' HTTP://Example.COM/Bus ', 'http://example.com/Bus'],
  ['https//example.com', 'https://example.com'],
  ['http:/example.com:8080', 'http://example.com:8080'],
  ['www. example. com.', 'https://www.example.com'],
  ['httpbus.org', 'https://httpbus.org'],
  ['München-Bus.de', 'https://xn--mnchen-bus-9db.de'],
  ['example.com/bus école?a=%20', 'https://example.com/bus%20%C3%A9cole?a=%20'],
])('reads the web address %s', (agencyUrl, expectedUrl) => {
  expect(validateChanges({ agencyUrl }).values.agencyUrl).toBe(expectedUrl);
});

test.each(['Town Buses', 'www.townbuses', 'info@example.com', 'ftp://example.com', 'https://'])(
  'rejects the web address %s',
  (agencyUrl) => {
    expect(validateChanges({ agencyUrl }).errors.agencyUrl).toContain('web address');
  }
);

test('any typed text gives an error, or details that survive another edit unchanged', () => {
  const fragment = fc.constantFrom(
    '7',
    '12',
    '2027',
    '/',
    '.',
    ' ',
    'jan',
    'http',
    ':',
    'a.bc',
    '%',
    '\uD800'
  );
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragment, maxLength: 6 }));
  const property = fc.property(
    fc.constantFrom('agencyName', 'agencyUrl', 'startDate'),
    text,
    (name, value) => {
      const { values, errors } = validateChanges({ [name]: value });
      if (values) expect(validateFeedFields(createFeedFields(values)).values).toEqual(values);
      else expect(Object.values(errors)).toEqual([expect.stringMatching(/^[A-Z].*\.$/)]);
    }
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('summarizes service days in week order', () => {
  expect(formatServiceDays(createFeedFields(null, 0).serviceDays)).toBe('Mon to Fri');
  expect(formatServiceDays(['sunday', 'monday', 'tuesday'])).toBe('Mon, Tue, Sun');
});

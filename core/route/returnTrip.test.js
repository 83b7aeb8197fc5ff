import { getReturnTripFields } from './returnTrip.js';

test.each([
  [
    { direction: 'INBOUND', session: null },
    { direction: 'OUTBOUND', session: null },
  ],
  [
    { direction: 'LOOP', session: null },
    { direction: 'LOOP', session: null },
  ],
  [
    { direction: null, session: 'PM' },
    { direction: null, session: 'AM' },
  ],
])('the return trip of %j is %j', (route, expectedFields) => {
  expect(getReturnTripFields(route)).toMatchObject(expectedFields);
});

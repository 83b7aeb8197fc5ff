import { abbreviateStreetNames } from './abbreviateStreetNames.js';

test.each([
  ['Northwest 23rd Avenue, Northwest Overton Street', 'NW 23rd Ave, NW Overton St'],
  ['North Broadway, North Williams Avenue', 'N Broadway, N Williams Ave'],
  ['Hawthorne Bridge, Southwest Court Street', 'Hawthorne Bridge, SW Court St'],
  ['Pennsylvania Avenue Northwest', 'Pennsylvania Ave NW'],
])('abbreviates the address grid names %s', (names, expectedNames) => {
  expect(abbreviateStreetNames(names.split(', '))).toEqual(expectedNames.split(', '));
});

test.each([
  'Mill Road, High Street',
  'North Street, West Street',
  'West End Lane, Mill Lane',
  'East India Dock Road',
])('leaves the names %s unchanged', (names) => {
  expect(abbreviateStreetNames(names.split(', '))).toEqual(names.split(', '));
});

import { filterRoutes } from './filterRoutes.js';

const createRoute = (name, fields) => ({
  name,
  serviceType: 'REGULAR',
  ...fields,
});

test.each([
  ['12 École Moderne', 'ecole'],
  ['12 Ecole Moderne', 'E\u0301COLE'],
  ['12 École Moderne', '  moderne\u00a012 '],
  ['Große Straße', 'strasse'],
  ['Tromsø', 'tromso'],
  ['Kadıköy İskele', 'kadikoy iskele'],
  ['Πειραιάς', 'ΠΕΙΡΑΙΑΣ'],
  ["St Mary's", 'mary’s'],
  ['渋谷駅前', '渋谷'],
  ['15 (short) [a+b]', '(short) [a+'],
])('%s is found by "%s"', (name, query) => {
  const routes = [createRoute('77 Broadway'), createRoute(name)];
  expect(filterRoutes(routes, { query, serviceType: null })).toEqual([routes[1]]);
});

test('keeps only routes of the chosen service type', () => {
  const routes = [createRoute('Regular'), createRoute('School', { serviceType: 'SCHOOL' })];
  expect(filterRoutes(routes, { query: '', serviceType: 'SCHOOL' })).toEqual([routes[1]]);
});

import { joinLabels } from './typography.js';

test('joined labels can wrap only after a separator', () => {
  const text = joinLabels('School · AM', undefined, '7:42 am');
  expect(text.split(' ')).toEqual(['School\u00A0·', 'AM\u00A0·', '7:42\u00A0am']);
});

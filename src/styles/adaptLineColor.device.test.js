import Color from 'color';

import { adaptLineColor } from './adaptLineColor.js';
import { darkTheme, lightTheme } from './theme.js';

test.each([
  '#FFD700',
  '#FFFFFF',
  '#000000',
  '#0000FF',
  '#777777',
  ...lightTheme.colors.routePalette,
])('a line number is readable on %s in both themes', (color) => {
  for (const theme of [lightTheme, darkTheme]) {
    const contrast = Color(adaptLineColor(color, theme)).contrast(Color(theme.colors.onRoute));
    expect(contrast).toBeGreaterThanOrEqual(4.5);
  }
});

test('a colour that is readable stays as it was chosen', () => {
  expect(adaptLineColor('#003688', lightTheme)).toBe('#003688');
  expect(adaptLineColor('#FFD700', darkTheme)).toBe('#FFD700');
});

import { readFileSync } from 'node:fs';

import { POLICY_SECTIONS } from './policySections.js';

test('the published privacy policy has the words that the app shows', () => {
  const publishedText = readFileSync('docs/privacy-policy.md', 'utf8');
  const sections = Object.entries(POLICY_SECTIONS).map(
    ([heading, text]) => `## ${heading} ${text}`
  );
  expect(publishedText.replace(/\s+/g, ' ').trim()).toBe(`# Privacy policy ${sections.join(' ')}`);
});

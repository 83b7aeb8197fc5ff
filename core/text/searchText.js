import { deburr } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

const IGNORED_PUNCTUATION = /['’‘ʼ`.]/g;

// deburr decomposes only Latin letters. Upper case unifies the Greek sigmas and the dotless i.
const foldedTexts = new LRUCache({
  max: 50000,
  memoMethod: (text) =>
    deburr(text.normalize('NFKD')).toUpperCase().replace(IGNORED_PUNCTUATION, ''),
});

/** Returns the words of `query`, without case, accents, apostrophes and full stops. */
export const parseSearchTerms = (query) =>
  (query && foldedTexts.memo(query)).match(/[^\s,·/–-]+/g) ?? [];

/** Returns the `terms` that none of `texts` contains. Null texts are skipped. */
export const listUnmatchedTerms = (terms, texts) =>
  terms.filter((term) => !texts.some((text) => text && foldedTexts.memo(text).includes(term)));

import { deburr } from 'es-toolkit';

const FIRST_WORD_PATTERN = /^[^\s\d:;,./()>–-]*/;

/** Returns the key that `label` shares with its spellings in another case or without accents. */
export const getLabelKey = (label) => deburr(label).toLowerCase();

export const getFirstWord = (label) => FIRST_WORD_PATTERN.exec(label)[0];

/** Returns the key of the family of all labels that start with the first word of `labelKey`. */
export const getFamilyKey = (labelKey) => `${getFirstWord(labelKey)}…`;

/** Keyboards capitalize a typed name, so such a label is more likely a button's. */
export const startsInLowerCase = (label) => label[0] !== label[0].toUpperCase();

import { deburr } from 'es-toolkit';

/** Returns `name` without case, Latin accents and spacing. Upper case unifies the Greek sigmas. */
export const getNameKey = (name) => deburr(name.normalize('NFKD')).toUpperCase().replace(/\s/g, '');

/** Returns the key that the runs of one line share. */
export const getLineKey = ({ name, serviceType }) => `${serviceType}:${getNameKey(name)}`;

/** Returns the direction of a regular route, or the session of a school route. */
export const getDirection = ({ direction, session }) => direction ?? session;

/** Returns a key that puts line 7 before line 27, on every device alike. */
export const getLineSortKey = ({ name, serviceType }) =>
  `${getNameKey(name.replace(/\d+/g, (digits) => digits.padStart(6, '0')))} ${serviceType}`;

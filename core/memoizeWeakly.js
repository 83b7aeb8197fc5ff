import { memoize } from 'es-toolkit';

/** Memoizes `compute` by the identity of its one argument, for as long as that object lives. */
export const memoizeWeakly = (compute) => memoize(compute, { cache: new WeakMap() });

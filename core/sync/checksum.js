// MurmurHash3, 32 bits. It tells versions of one value apart, and is much faster than SHA-256.
import { utf8ToBytes } from '@noble/hashes/utils.js';
import MurmurHash3 from 'imurmurhash';

import { completeSteps } from '../completeSteps.js';

const BYTES_PER_STEP = 32768;

/** A generator of the checksum of `bytes`. */
export function* computeChecksumInSteps(bytes, seed = 0) {
  const hash = new MurmurHash3('', seed);
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
    if (offset > 0) yield;
    hash.hash(String.fromCharCode.apply(null, bytes.subarray(offset, offset + BYTES_PER_STEP)));
  }
  return hash.result();
}

export const computeTextChecksumInSteps = (text) => computeChecksumInSteps(utf8ToBytes(text));
export const computeTextChecksum = (text) => completeSteps(computeTextChecksumInSteps(text));

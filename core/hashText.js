import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const HASH_BYTE_COUNT = 16;

/** Returns the first 128 bits of the SHA-256 of `text`, in hexadecimal. */
export function hashText(text) {
  return bytesToHex(sha256(utf8ToBytes(text)).subarray(0, HASH_BYTE_COUNT));
}

/** Returns an id in UUID layout that is a deterministic function of `sourceIds`. */
export function deriveId(...sourceIds) {
  return hashText(sourceIds.join('/')).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

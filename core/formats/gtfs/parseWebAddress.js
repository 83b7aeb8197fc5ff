import { attempt } from 'es-toolkit';

const MAX_LENGTH = 500;
// The scheme may be absent or mistyped, as in "https//" and "http:/".
const ADDRESS_PATTERN =
  /^(?:(https?)(?:[:;][/\\]*|[/\\]+))?((?:[\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+)\.?(:\d{1,4})?([/?#].*)?$/iu;

/** Returns the typed address as an absolute, percent-encoded http(s) URL, or null if it is none. */
export function parseWebAddress(typedText) {
  if (typedText.length > MAX_LENGTH) return null;
  // Phone keyboards insert a space after a full stop.
  const text = typedText.normalize('NFKC').trim().replace(/\. +/g, '.');
  const [, scheme = 'https', host, port = '', path = ''] = ADDRESS_PATTERN.exec(text) ?? [];
  const [error, encodedPath] = attempt(() => encodeURI(path).replace(/%25(?=[\da-f]{2})/gi, '%'));
  return host && !error ? `${scheme}://${host}`.toLowerCase() + port + encodedPath : null;
}

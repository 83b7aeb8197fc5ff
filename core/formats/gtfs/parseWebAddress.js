import { attempt } from 'es-toolkit';
import punycode from 'punycode/punycode.js';
import { parse as parseHost } from 'tldts-icann';

const MAX_LENGTH = 500;
// The scheme may be absent or mistyped, as in "https//" and "http:/".
const ADDRESS_PATTERN =
  /^(?:(https?)(?:[:;][/\\]*|[/\\]+))?((?:[\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+)\.?(:\d{1,4})?([/?#].*)?$/iu;

/** Returns the typed address as an absolute http(s) URL in ASCII, or null if it is none. */
export function parseWebAddress(typedText, { maxLength = MAX_LENGTH } = {}) {
  if (typedText.length > maxLength) return null;
  // Phone keyboards insert a space after a full stop.
  const text = typedText.normalize('NFKC').trim().replace(/\. +/g, '.');
  const [, scheme = 'https', host, port = '', path = ''] = ADDRESS_PATTERN.exec(text) ?? [];
  const [error, encodedPath] = attempt(() => encodeURI(path).replace(/%25(?=[\da-f]{2})/gi, '%'));
  if (!host || error) return null;
  const asciiHost = punycode.toASCII(host.toLowerCase());
  return parseHost(asciiHost).isIcann
    ? `${scheme.toLowerCase()}://${asciiHost}${port}${encodedPath}`
    : null;
}

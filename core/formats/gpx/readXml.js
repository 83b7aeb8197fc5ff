import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { trimEnd } from 'es-toolkit';
import { SaxesParser } from 'saxes';

import { AppError } from '../../AppError.js';

const MAX_DEPTH = 32;
const MAX_DECLARATION_BYTES = 256;
// A declaration that is legible as ASCII is not in UTF-16, although .NET programs write so.
const DECLARED_ENCODING_PATTERN = /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w.:-]+)/i;
const BARE_AMPERSAND_PATTERN =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|(&)(?!#?\w+;|#?\w*$)/g;

const countLineBreaks = (text) => text.split('\n').length - 1;

function createDecoder(firstBytes) {
  const prologue = String.fromCharCode(...firstBytes.subarray(0, MAX_DECLARATION_BYTES));
  const [, label = ''] = DECLARED_ENCODING_PATTERN.exec(prologue) ?? [];
  return new TextDecoder(getBOMEncoding(firstBytes) ?? normalizeEncoding(label) ?? 'utf-8');
}

function checkPrologue(xml) {
  // UTF-16 without a byte order mark has U+0000 beside each ASCII character.
  if (xml.slice(0, 8).includes('<\0')) throw new AppError('FILE_NOT_UTF8', 'text is UTF-16');
  if (!xml.startsWith('<')) throw new AppError('FILE_NOT_GPX', 'text does not start with a tag');
}

/**
 * Streams the XML document in `byteChunks`, an async iterable, calling
 * `onOpen(localName, depth, attributes)` and `onClose(localName, depth, textContent)` per element.
 * The root has depth 0. Returns { isTruncated, undecodableCount }; in a truncated document, the
 * open elements get no onClose.
 */
export async function readXml(byteChunks, { onOpen, onClose }) {
  // Namespaces are not resolved: GPX writers omit, misspell and prefix them.
  const parser = new SaxesParser();
  const localNames = [];
  let textContent = '';
  let leadingLineCount = 0;
  // The parser reads an entity up to the next semicolon, however far, and reports the error there.
  // The text since the last tag is kept to find the true line.
  const lastTag = { position: 0, lineNumber: 1 };
  let pendingText = '';
  let writtenLength = 0;

  function discardParsedText() {
    const parsedLength = pendingText.length - (writtenLength - lastTag.position);
    if (parsedLength > 0) pendingText = pendingText.slice(parsedLength);
  }

  function checkAmpersands() {
    discardParsedText();
    for (const { 1: ampersand, index } of pendingText.matchAll(BARE_AMPERSAND_PATTERN)) {
      if (!ampersand) continue;
      const lineNumber =
        leadingLineCount + lastTag.lineNumber + countLineBreaks(pendingText.slice(0, index));
      throw new AppError('XML_BARE_AMPERSAND', `Unescaped & in line ${lineNumber}`, { lineNumber });
    }
  }

  function rejectDocument(message, lineNumber) {
    checkAmpersands();
    throw new AppError('XML_MALFORMED', message, { lineNumber: leadingLineCount + lineNumber });
  }

  function finishTag() {
    textContent = '';
    lastTag.position = parser.position;
    lastTag.lineNumber = parser.line;
  }

  const appendText = (part) => {
    textContent += part;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes }) => {
    const depth = localNames.length;
    if (depth === MAX_DEPTH) throw new AppError('XML_TOO_DEEP', `depth exceeds ${MAX_DEPTH}`);
    const localName = name.slice(name.indexOf(':') + 1);
    localNames.push(localName);
    onOpen(localName, depth, attributes);
    finishTag();
  });
  parser.on('closetag', () => {
    onClose(localNames.pop(), localNames.length, textContent);
    finishTag();
  });
  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY')) {
      throw new AppError('XML_ENTITIES', 'DOCTYPE declares entities');
    }
  });
  parser.on('error', ({ message }) => rejectDocument(message, parser.line));

  function writeText(text) {
    const xml = writtenLength === 0 ? text.trimStart() : text;
    if (writtenLength === 0) {
      leadingLineCount += countLineBreaks(text.slice(0, text.length - xml.length));
      if (xml) checkPrologue(xml);
    }
    pendingText += xml;
    writtenLength += xml.length;
    parser.write(xml);
    discardParsedText();
  }

  let decoder;
  let undecodableCount = 0;
  for await (const bytes of byteChunks) {
    decoder ??= createDecoder(bytes);
    // After a power loss, the unwritten end of a file reads as zeros.
    const text = trimEnd(decoder.decode(bytes, { stream: true }), '\0');
    undecodableCount += text.split('\uFFFD').length - 1;
    writeText(text);
  }

  if (writtenLength === 0) throw new AppError('FILE_EMPTY', 'text is blank');
  const isTruncated = localNames.length > 0 || lastTag.position === 0;
  if (/<\/(\w+:)?gpx\s*>/.test(pendingText) && isTruncated) {
    const markupIndex = pendingText.indexOf('<');
    rejectDocument(
      'A comment, CDATA section or entity is not closed',
      lastTag.lineNumber + countLineBreaks(pendingText.slice(0, markupIndex))
    );
  }
  checkAmpersands();
  return { isTruncated, undecodableCount };
}

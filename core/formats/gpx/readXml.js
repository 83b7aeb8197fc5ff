import { SaxesParser } from 'saxes';

import { AppError } from '../../AppError.js';
import { forEachChunk } from '../progress.js';

const MAX_DEPTH = 32;
const CHUNK_LENGTH = 32768;

function checkPrologue(xml) {
  if (xml === '') throw new AppError('FILE_EMPTY', 'text is blank');
  // UTF-16 decoded as UTF-8 has U+0000 after each ASCII character.
  if (xml.slice(0, 8).includes('<\0')) throw new AppError('FILE_NOT_UTF8', 'text is UTF-16');
  if (!xml.startsWith('<')) throw new AppError('FILE_NOT_GPX', 'text does not start with a tag');
}

/**
 * Streams the XML document `text`, calling `onOpen(localName, depth, attributes)` and
 * `onClose(localName, depth, textContent)` per element. The root has depth 0.
 */
export async function readXml(text, { onOpen, onClose }, onProgress) {
  // trimStart also removes a byte order mark.
  const xml = text.trimStart();
  checkPrologue(xml);

  // Namespaces are not resolved: GPX writers omit, misspell and prefix them.
  const parser = new SaxesParser();
  const localNames = [];
  let textContent = '';
  let errorCode = 'XML_MALFORMED';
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
    textContent = '';
    onOpen(localName, depth, attributes);
  });
  parser.on('closetag', () => {
    onClose(localNames.pop(), localNames.length, textContent);
    textContent = '';
  });
  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY')) {
      throw new AppError('XML_ENTITIES', 'DOCTYPE declares entities');
    }
  });
  parser.on('error', ({ message }) => {
    const leadingLineCount = text.slice(0, -xml.length).split('\n').length - 1;
    throw new AppError(errorCode, message, { lineNumber: leadingLineCount + parser.line });
  });

  await forEachChunk(xml, (chunk) => parser.write(chunk), onProgress, CHUNK_LENGTH);
  if (!/gpx\s*>$/.test(xml.trimEnd().slice(-20))) errorCode = 'XML_TRUNCATED';
  parser.close();
}

// Builds GPX as other tools write it, and passes it to the importer.
import { escapeXml } from '../../core/formats/gpx/xmlText.js';

const formatElement = (name, text) => (text ? `<${name}>${text}</${name}>` : '');

/** `point` has lat and lon, and optionally recordedAt, altitudeM, speedMps, name, desc and xml. */
const formatPoint = (
  tagName,
  { lat, lon, recordedAt, altitudeM, speedMps, name = '', desc = '', xml = '' }
) =>
  [
    `<${tagName} lat="${lat}" lon="${lon}">`,
    formatElement('ele', altitudeM),
    formatElement('time', recordedAt && new Date(recordedAt).toISOString()),
    formatElement('name', escapeXml(name)),
    formatElement('desc', escapeXml(desc)),
    xml,
    formatElement('extensions', formatElement('speed', speedMps?.toString())),
    `</${tagName}>`,
  ].join('');

/** Each of `tracks` is { name, segments }, where a segment is a list of points. */
export const createGpxText = ({ tracks = [], markers = [] }) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Test logger" xmlns="http://www.topografix.com/GPX/1/1">',
    ...markers.map((marker) => formatPoint('wpt', marker)),
    ...tracks.flatMap(({ name = '', segments }) => [
      `<trk>${formatElement('name', escapeXml(name))}`,
      ...segments.flatMap((points) => [
        '<trkseg>',
        ...points.map((point) => formatPoint('trkpt', point)),
        '</trkseg>',
      ]),
      '</trk>',
    ]),
    '</gpx>\n',
  ].join('\n');

/** Returns `content`, a text or bytes, as the files adapter's pickFiles would. */
export function createPickedFile(content, name = 'ride.gpx') {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, sizeBytes: bytes.length, readChunks: () => [bytes] };
}

/** Returns the preview of one file's `content`, or throws the error for which it is refused. */
export async function previewGpxText({ importer }, content, { fileName, ...options } = {}) {
  const preview = await importer.previewFiles([createPickedFile(content, fileName)], options);
  if (preview.failures.length > 0) throw preview.failures[0].error;
  return preview;
}

/** Imports every ride of `content` as the preview proposes it. Returns the route records. */
export const importGpxText = async (services, content, options) =>
  services.importer.importDrafts(await previewGpxText(services, content, options), options);

/** Functions that rewrite a GPX text as another tool would save the same document. */
export const GPX_VARIANTS = {
  'a byte order mark': (text) => `\uFEFF${text.trimStart()}`,
  CRLF: (text) => text.replace(/\r?\n/g, '\r\n'),
  'single quotes': (text) => text.replace(/="([^"']*)"/g, "='$1'"),
  'a namespace prefix': (text) =>
    text.replace(/<(\/?)(?=\w+[\s/>])/g, '<$1g:').replace('xmlns=', 'xmlns:g='),
};

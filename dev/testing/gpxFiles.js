// Builds GPX as other tools write it, and passes it to the importer.
import { escapeXml } from '../../core/formats/gpx/xmlText.js';

const formatElement = (name, text) => (text ? `<${name}>${text}</${name}>` : '');

/** `point` has lat and lon, and optionally recordedAt, altitudeM, speedMps, name and desc. */
const formatPoint = (
  tagName,
  { lat, lon, recordedAt, altitudeM, speedMps, name = '', desc = '' }
) =>
  [
    `<${tagName} lat="${lat}" lon="${lon}">`,
    formatElement('ele', altitudeM),
    formatElement('time', recordedAt && new Date(recordedAt).toISOString()),
    formatElement('name', escapeXml(name)),
    formatElement('desc', escapeXml(desc)),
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

/** Returns `text` as the files adapter's pickFile would. */
export const createPickedFile = (text, name = 'ride.gpx') => ({
  name,
  sizeBytes: Buffer.byteLength(text),
  readText: async () => text,
});

/** Imports every track and marker of `text`, as outbound by default. Returns the route records. */
export async function importGpxText({ importer }, text, { fileName, ...options } = {}) {
  const { drafts } = await importer.previewFile(createPickedFile(text, fileName), options);
  for (const { fields } of drafts) {
    if (fields.serviceType === 'REGULAR') fields.direction ??= 'OUTBOUND';
  }
  return importer.importDrafts(drafts, options);
}

/** Functions that rewrite a GPX text as another tool would save the same document. */
export const GPX_VARIANTS = {
  'a byte order mark': (text) => `\uFEFF${text.trimStart()}`,
  CRLF: (text) => text.replace(/\r?\n/g, '\r\n'),
  'single quotes': (text) => text.replace(/="([^"']*)"/g, "='$1'"),
  'a namespace prefix': (text) =>
    text.replace(/<(\/?)(?=\w+[\s/>])/g, '<$1g:').replace('xmlns=', 'xmlns:g='),
};

import { createFakePhone } from '../../dev/testing/createFakePhone.js';

const FILE_FIELDS = { fileName: 'feed #1.zip', mimeType: 'application/zip' };

let phone, files, File, Paths;
beforeEach(() => {
  phone = createFakePhone();
  phone.startRuntime();
  ({ files } = require('./files.js'));
  ({ File, Paths } = require('expo-file-system'));
});

const readSharedBytes = async () => [...(await new File(phone.share.mock.lastCall[0]).bytes())];

test('sharing replaces an earlier file of the same name', async () => {
  await files.shareFile({ ...FILE_FIELDS, content: Uint8Array.of(9, 9, 9) });
  await files.shareFile({ ...FILE_FIELDS, content: Uint8Array.of(80, 75) });
  expect(await readSharedBytes()).toEqual([80, 75]);
});

test('sharing concatenates text and byte chunks', async () => {
  await files.shareFile({ ...FILE_FIELDS, chunks: ['é', Uint8Array.of(1)] });
  expect(await readSharedBytes()).toEqual([195, 169, 1]);
});

test('a chunk source that rejects leaves no file and opens no share sheet', async () => {
  async function* generateChunks() {
    yield 'first';
    throw new Error('cancelled');
  }
  await expect(files.shareFile({ ...FILE_FIELDS, chunks: generateChunks() })).rejects.toThrow(
    'cancelled'
  );
  expect(new File(Paths.cache, FILE_FIELDS.fileName).exists).toBe(false);
  expect(phone.share).not.toHaveBeenCalled();
});

test('picking gives the chosen files in chunks, or none on cancel', async () => {
  const text = 'abc'.repeat(50000);
  const copy = new File(Paths.cache, 'copy');
  copy.write(text);
  phone.pickDocument
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri, name: 'ride.gpx' }] })
    .mockResolvedValueOnce({ canceled: true, assets: null });

  const [file] = await files.pickFiles({ isMultiple: true });
  const chunks = [];
  for await (const chunk of file.readChunks()) chunks.push(chunk);
  expect(phone.pickDocument.mock.lastCall[0].multiple).toBe(true);
  expect(file).toMatchObject({ name: 'ride.gpx', sizeBytes: text.length });
  expect(chunks).toHaveLength(3);
  expect(Buffer.concat(chunks).toString()).toBe(text);
  expect(await files.pickFiles()).toEqual([]);
});

test('a picked GPX file in a legacy encoding is decoded in the phone’s runtime', async () => {
  const copy = new File(Paths.cache, 'legacy');
  const text = '<?xml version="1.0" encoding="ISO-8859-1"?><gpx><name>Dépôt</name></gpx>';
  copy.write(Uint8Array.from(Buffer.from(text, 'latin1')));
  phone.pickDocument.mockResolvedValueOnce({ assets: [{ uri: copy.uri, name: 'ride.gpx' }] });
  const [file] = await files.pickFiles();
  const { parseGpx } = require('../../core/formats/gpx/parseGpx.js');
  expect((await parseGpx(file)).name).toBe('Dépôt');
});

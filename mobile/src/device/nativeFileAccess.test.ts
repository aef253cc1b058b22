import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {ImageManipulator} from 'expo-image-manipulator';
import {launchCameraAsync, launchImageLibraryAsync} from 'expo-image-picker';
import {shareAsync} from 'expo-sharing';
import type {FilePath} from './files';
import {nativeFileAccess} from './nativeFileAccess';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

const {files, pickFiles, shareFile} = nativeFileAccess;

function writeCacheFile(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.create({overwrite: true, intermediates: true});
  file.write(text);
  return file.uri;
}

async function takePhoto(width: number, height: number) {
  const saveAsync = () =>
    Promise.resolve({uri: writeCacheFile('small.jpg', 'jpeg')});
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: () => Promise.resolve({saveAsync, release: jest.fn()}),
  };
  jest.mocked(ImageManipulator).manipulate.mockReturnValue(context as never);
  jest.mocked(launchCameraAsync).mockResolvedValue({
    canceled: false,
    assets: [{uri: 'file:///photo.heic', width, height}],
  });
  return {photos: await pickFiles('camera'), resize: context.resize};
}

test.each([
  [4000, 3000, [[{width: 2048}]]],
  [3000, 4000, [[{height: 2048}]]],
  [800, 600, []],
])(
  'a photo of %i × %i pixels is limited by its longer edge',
  async (width, height, expectedCalls) => {
    const {resize} = await takePhoto(width, height);

    expect(resize.mock.calls).toEqual(expectedCalls);
  },
);

test('a photo is the JPEG that was saved', async () => {
  const {photos} = await takePhoto(800, 600);

  expect(photos).toMatchObject([
    {contentType: 'image/jpeg', size: 4, name: expect.stringMatching(/\.jpg$/)},
  ]);
});

test('a cancelled picker yields no files', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({canceled: true, assets: null});

  expect(await pickFiles('library')).toEqual([]);
});

test('a document has the size of its copy', async () => {
  const uri = writeCacheFile('copy.pdf', 'abc');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      {uri, name: 'Plan.pdf', mimeType: 'application/pdf', lastModified: 0},
    ],
  });

  expect(await pickFiles('documents')).toEqual([
    {uri, name: 'Plan.pdf', contentType: 'application/pdf', size: 3},
  ]);
});

test('sharing names the content type', async () => {
  await shareFile('file:///plan.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///plan.pdf', {
    mimeType: 'application/pdf',
  });
});

test('a range is read across the parts of a written file', async () => {
  const path: FilePath = ['cache', 'written', 'file.bin'];
  await files.writeFile(path, [Uint8Array.of(1, 2), Uint8Array.of(3, 4)]);

  expect([...(await files.readBytes(path, 1, 2))]).toEqual([2, 3]);
});

test('an imported file is in the document directory', async () => {
  const path: FilePath = ['document', 'imported', 'file.txt'];

  await files.importFile(writeCacheFile('picked.txt', 'abc'), path);

  expect(await files.findUri(path)).toContain(Paths.document.uri);
});

test('a removed directory has no files', async () => {
  await files.writeFile(['cache', 'removed', 'file.bin'], [Uint8Array.of(1)]);

  await files.removeDirectory(['cache', 'removed']);

  expect(await files.listNames(['cache', 'removed'])).toEqual([]);
});

import { Directory, File, Paths } from 'expo-file-system';

import { createTemporaryFiles, deferCacheWipeDuring } from './temporaryFiles';

const temporaryFiles = createTemporaryFiles();

function writeCacheFile(...pathSegments) {
  const file = new File(Paths.cache, ...pathSegments);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(Uint8Array.of(1));
  return file;
}

afterEach(jest.restoreAllMocks);

test.each(['Camera', 'ImagePicker', 'ImageManipulator', 'Print'])(
  'a wipe deletes the %s cache',
  async (directoryName) => {
    const file = writeCacheFile(directoryName, 'file.jpg');
    await temporaryFiles.wipeCache();
    expect(file.exists).toBe(false);
  },
);

test('a wipe keeps the export and the copies of bundled assets', async () => {
  const model = writeCacheFile('ExponentAsset-5d41402a.onnx');
  const exportUri = await temporaryFiles.writeExport('copy.jpg', Uint8Array.of(1));
  await temporaryFiles.wipeCache();
  expect([model.exists, new File(exportUri).exists]).toEqual([true, true]);
});

test('an entry that cannot be deleted does not stop the wipe', async () => {
  writeCacheFile('Snapshots', 'system.ktx');
  const photo = writeCacheFile('photo.jpg');
  jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
    throw new Error('Unable to delete file or directory');
  });
  await temporaryFiles.wipeCache();
  expect(photo.exists).toBe(false);
});

test('a wipe during a picker task runs when the task ends', async () => {
  const photo = writeCacheFile('ImagePicker', 'photo.jpg');
  const existedDuringTask = await deferCacheWipeDuring(async () => {
    await temporaryFiles.wipeCache();
    return photo.exists;
  });
  expect([existedDuringTask, photo.exists]).toEqual([true, false]);
});

test('an export replaces the previous one', async () => {
  const firstUri = await temporaryFiles.writeExport('first.jpg', Uint8Array.of(1));
  const secondUri = await temporaryFiles.writeExport('second.pdf', Uint8Array.of(2, 3));
  expect(new File(firstUri).exists).toBe(false);
  expect(await new File(secondUri).bytes()).toEqual(Uint8Array.of(2, 3));
});

test('wiping exports twice succeeds', async () => {
  const uri = await temporaryFiles.writeExport('copy.jpg', Uint8Array.of(1));
  await temporaryFiles.wipeExports();
  await temporaryFiles.wipeExports();
  expect(new File(uri).exists).toBe(false);
});

import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from './photoPicker';

const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function writeFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(bytes));
  return file.uri;
}

function setPickedAsset(overrides, bytes = [1]) {
  const uri = writeFile('picked', bytes);
  const asset = { uri, width: 4032, height: 3024, mimeType: 'image/jpeg', ...overrides };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockContext.resize.mockReturnValue(mockContext);
  mockContext.renderAsync.mockResolvedValue({
    saveAsync: async () => ({ uri: writeFile('converted', [2]) }),
    release: jest.fn(),
  });
});

afterEach(() => expect(Paths.cache.list()).toEqual([]));

test('a dismissed picker gives no photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toBeUndefined();
});

test('a JPEG of up to 4,096 pixels is read as it is', async () => {
  setPickedAsset({});

  expect([...(await photoPicker.pickPhoto())]).toEqual([1]);
});

test.each([
  ['a HEIC photo', { mimeType: 'image/heic' }, 4032],
  ['a 48-megapixel JPEG', { width: 6000, height: 8000 }, 3072],
])('%s is converted by the platform', async (_, overrides, width) => {
  setPickedAsset(overrides);

  expect([...(await photoPicker.pickPhoto())]).toEqual([2]);
  expect(mockContext.resize).toHaveBeenCalledWith({ width });
});

test.each([
  ['empty', { width: 0, height: 0 }, []],
  ['unreadable', { width: -1, height: -1 }, [1]],
  ['tooManyPixels', { width: 20_000, height: 20_000 }, [1]],
])('a file that is %s is refused before it is decoded', async (problem, overrides, bytes) => {
  setPickedAsset(overrides, bytes);

  await expect(photoPicker.pickPhoto()).rejects.toMatchObject({ problem });
  expect(mockContext.renderAsync).not.toHaveBeenCalled();
});

test('a file that the platform cannot decode is unreadable', async () => {
  setPickedAsset({ mimeType: 'image/heic' });
  mockContext.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  await expect(photoPicker.pickPhoto()).rejects.toMatchObject({ problem: 'unreadable' });
});

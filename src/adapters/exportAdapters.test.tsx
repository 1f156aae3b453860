import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fonts } from './fonts';
import { pdfPrinter } from './pdfPrinter';
import { shareSheet } from './shareSheet';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeFile(name) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.of(7));
  return file;
}

test('a printed PDF is read into memory and deleted', async () => {
  const file = writeFile('printed.pdf');
  printToFileAsync.mockResolvedValue({ uri: file.uri, numberOfPages: 1 });

  const bytes = await pdfPrinter.printHtml('<img>', { width: 595, height: 842 });

  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<img>', width: 595, height: 842 });
  expect([[...bytes], file.exists]).toEqual([[7], false]);
});

test('the font is read from its asset, which stays in place', async () => {
  const file = writeFile('ExponentAsset-1.ttf');
  const downloadAsync = async () => ({ localUri: file.uri });
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync });

  expect([[...(await fonts.loadWatermarkFont())], file.exists]).toEqual([[7], true]);
});

test('a file is shared with its type for both platforms', async () => {
  await shareSheet.shareFile('file:///copy.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///copy.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('text is shared as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareSheet.shareText('7KQ4M-X92HD');

  expect(share).toHaveBeenCalledWith({ message: '7KQ4M-X92HD' });
});

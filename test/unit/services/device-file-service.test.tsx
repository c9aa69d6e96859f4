import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceFileService } from '@/services/device/device-file-service';

// expo-file-system runs against the in-memory native mock that it ships for Jest.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'doses.csv', mimeType: 'text/csv', text: 'date,amount' };
const files = createDeviceFileService();

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

afterEach(() => jest.restoreAllMocks());

it('deletes an export once it is shared on iOS', async () => {
  await files.shareTextFile(CSV_FILE);

  expect(getSharedFile().exists).toBe(false);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('keeps an export for the receiving app', async () => {
    await files.shareTextFile(CSV_FILE);

    expect(await getSharedFile().text()).toBe(CSV_FILE.text);
  });

  it('deletes an export at a launch two hours later', async () => {
    await files.shareTextFile(CSV_FILE);
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 2 * 3_600_000);

    createDeviceFileService();

    expect(getSharedFile().exists).toBe(false);
  });

  it('deletes an export on deleteTemporaryFiles', async () => {
    await files.shareTextFile(CSV_FILE);

    files.deleteTemporaryFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  it('deletes an export if sharing fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

    await expect(files.shareTextFile(CSV_FILE)).rejects.toThrow('No activity');

    expect(getSharedFile().exists).toBe(false);
  });
});

it("deletes the picker's cached copy once it is read", async () => {
  const cachedCopy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  cachedCopy.create({ intermediates: true });
  cachedCopy.write('ab');
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: cachedCopy.uri, name: 'doses.csv', lastModified: 0 }],
  });

  const pickedFile = await files.pickFile();

  expect([...(await pickedFile!.readBytes())]).toEqual([97, 98]);
  expect(cachedCopy.exists).toBe(false);
});

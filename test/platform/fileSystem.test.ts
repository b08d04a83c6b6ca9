import { Directory, File } from 'expo-file-system';

import { fileSystem } from '@/platform/fileSystem';

import { BackupNative } from '../../modules/backup-native';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn(),
  FileMode: { ReadOnly: 'r' },
}));
jest.mock('../../modules/backup-native', () => ({
  BackupNative: { getDocumentInfo: jest.fn(), listChildren: jest.fn() },
}));

const TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3ADCIM';
const DOCUMENT = {
  uri: `${TREE_URI}/document/primary%3ADCIM`,
  name: 'DCIM',
  isDirectory: true,
  size: 0,
  modifiedAt: 5,
};

function mockHandle(readBytes) {
  const handle = { offset: 0, readBytes, close: jest.fn() };
  File.mockImplementation(() => ({ open: () => handle }));
  return handle;
}

test('returns the picked URI without its trailing slash, and the display name', async () => {
  Directory.pickDirectoryAsync.mockResolvedValue({ uri: `${TREE_URI}/`, name: 'primary:DCIM' });
  BackupNative.getDocumentInfo.mockResolvedValue(DOCUMENT);

  expect(await fileSystem.pickDirectory()).toEqual({ treeUri: TREE_URI, name: 'DCIM' });
});

test('returns null when the picker is cancelled', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(
    Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' }),
  );

  expect(await fileSystem.pickDirectory()).toBeNull();
});

test('rejects on another picker error', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

  await expect(fileSystem.pickDirectory()).rejects.toThrow('No activity');
});

test('rejects a listing that the provider refuses', async () => {
  BackupNative.listChildren.mockRejectedValue(new Error('SecurityException'));

  await expect(fileSystem.listChildren(TREE_URI)).rejects.toThrow('SecurityException');
});

test("maps a provider's placeholders for an unknown size and time to null", async () => {
  BackupNative.listChildren.mockResolvedValue([{ ...DOCUMENT, size: -1, modifiedAt: 0 }]);

  expect(await fileSystem.listChildren(TREE_URI)).toMatchObject([{ size: null, modifiedAt: null }]);
});

test('reports a document with a revoked grant as missing', async () => {
  BackupNative.getDocumentInfo.mockRejectedValue(new Error('SecurityException'));

  expect(await fileSystem.getInfo(TREE_URI)).toBeNull();
});

test('seeks before it reads', async () => {
  const handle = mockHandle(async (length) => [handle.offset, length]);

  expect(await fileSystem.readBytes(DOCUMENT.uri, 5_000_000_000, 8)).toEqual([5_000_000_000, 8]);
});

test('closes the handle after a failed read', async () => {
  const handle = mockHandle(() => Promise.reject(new Error('EIO')));

  await expect(fileSystem.readBytes(DOCUMENT.uri, 0, 8)).rejects.toThrow('EIO');
  expect(handle.close).toHaveBeenCalledTimes(1);
});

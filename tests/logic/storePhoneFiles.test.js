import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createDatabase } from '../../src/storage/database';
import { connectDevice } from '../../src/storage/device';
import { Directory, disk, File } from '../phone/fileSystem';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../support/memoryStore').createMemoryStore(),
);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('../phone/fileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));
jest.useFakeTimers();

const CSV = { name: 'stats.csv', text: 'a,b', mimeType: 'text/csv', uti: 'public.csv' };
const EXPORTED = 'file:///cache/exports/stats.csv';
const PICKED = 'file:///cache/DocumentPicker/backup.json';
const MEGABYTE = 1024 * 1024;

let files;

beforeEach(() => {
  jest.restoreAllMocks().resetAllMocks();
  disk.clear();
  ({ files } = connectDevice());
});

test("a phone's records go to AsyncStorage", async () => {
  const goalie = { id: 'A', name: 'Ava' };
  await connectDevice().database.put('goalies', goalie);
  expect(await createDatabase(AsyncStorage).getAll('goalies')).toEqual([goalie]);
});

describe('sharing', () => {
  test('a file is written to the cache, over an earlier one, and handed to the sheet', async () => {
    const create = jest.spyOn(File.prototype, 'create');
    await files.shareFile({ ...CSV, text: 'earlier' });
    await files.shareFile(CSV);
    expect([...disk]).toEqual([[EXPORTED, 'a,b']]);
    // The library refuses a file in a folder that does not exist, unless it is told to make it.
    expect(create).toHaveBeenCalledWith(expect.objectContaining({ intermediates: true }));
    expect(shareAsync).toHaveBeenLastCalledWith(EXPORTED, {
      mimeType: 'text/csv',
      UTI: 'public.csv',
      dialogTitle: 'stats.csv',
    });
  });

  test('a summary goes as message text, and leaves no file', async () => {
    await files.shareText('Won 9–7');
    expect(Share.share).toHaveBeenCalledWith({ message: 'Won 9–7' });
    expect(disk.size).toBe(0);
  });

  test('deleting the exports leaves the rest of the cache', async () => {
    disk.set(PICKED, '{}');
    await files.shareFile(CSV);
    files.deleteExports();
    expect([...disk.keys()]).toEqual([PICKED]);
  });

  test('a folder that was never made is not deleted, since the library would throw', () => {
    const remove = jest.spyOn(Directory.prototype, 'delete');
    files.deleteExports();
    expect(remove).not.toHaveBeenCalled();
  });
});

describe('while one sheet is opening', () => {
  /** Opens a sheet, and gives the function that makes it answer. */
  function openSheet() {
    let answer;
    Share.share.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    files.shareText('open');
    return answer;
  }

  test('no other opens for a second, even if the first never answers', async () => {
    openSheet();
    jest.advanceTimersByTime(999);
    expect([await files.shareFile(CSV), await files.pickBackupText()]).toEqual([null, null]);
    expect(shareAsync).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    await files.shareFile(CSV);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('the late answer of an earlier sheet lets no other through', async () => {
    const answerEarlier = openSheet();
    jest.advanceTimersByTime(1000);
    openSheet();
    answerEarlier();
    await jest.advanceTimersByTimeAsync(0);
    expect(await files.shareFile(CSV)).toBeNull();
  });

  test('a failure reaches the caller, who can try again at once', async () => {
    Share.share.mockRejectedValueOnce(new Error('No app')).mockResolvedValueOnce('shared');
    await expect(files.shareText('first')).rejects.toThrow('No app');
    expect(await files.shareText('second')).toBe('shared');
  });
});

describe('picking a backup', () => {
  function pick(size) {
    disk.set(PICKED, '{"games":[]}');
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(size);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED }] });
    return files.pickBackupText();
  }

  test("reads a file of any type, up to 64 MB, and deletes the picker's copy", async () => {
    expect(await pick(64 * MEGABYTE)).toBe('{"games":[]}');
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', base64: false });
    expect(disk.size).toBe(0);
  });

  test('refuses a larger file, and deletes that copy too', async () => {
    await expect(pick(64 * MEGABYTE + 1)).rejects.toThrow('over the 64 MB limit');
    expect(disk.size).toBe(0);
  });

  test.each([
    ['is canceled', { canceled: true, assets: null }],
    ['gives no file', { canceled: false, assets: [] }],
  ])('gives nothing when the picker %s', async (_, answer) => {
    getDocumentAsync.mockResolvedValue(answer);
    expect(await files.pickBackupText()).toBeNull();
  });
});

import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { choosePictures } from './choosePictures';
import { STALL_LIMIT, transfer } from './transfer';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

describe('the picker', () => {
  const picker = jest.mocked(launchImageLibraryAsync);

  test('is asked for pictures that the server can read', async () => {
    picker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.jpg' }] });
    expect(await choosePictures(10)).toEqual(['file:///a.jpg']);
    expect(picker).toHaveBeenLastCalledWith({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: 10,
      preferredAssetRepresentationMode: 'compatible',
    });
  });

  test('gives nothing when it is dismissed, and a reason when it cannot read the file', async () => {
    picker.mockResolvedValue({ canceled: true, assets: null });
    expect(await choosePictures(1)).toEqual([]);
    picker.mockRejectedValue(new Error('Failed to read picked image'));
    await expect(choosePictures(1)).rejects.toMatchObject({ reason: 'admin:error.notAPicture' });
  });
});

describe('a transfer', () => {
  let request, leaving, fractions, ending;

  beforeEach(() => {
    jest.useFakeTimers();
    request = { upload: {}, open() {}, send() {}, abort: () => request.onloadend() };
    globalThis.XMLHttpRequest = jest.fn(() => request);
    leaving = new AbortController();
    fractions = [];
    ending = transfer({
      method: 'POST',
      url: 'upload',
      responseType: 'json',
      signal: leaving.signal,
      onProgress: (fraction) => fractions.push(fraction),
    }).catch((error) => error.reason);
  });
  afterEach(() => void jest.useRealTimers());

  test('goes on for as long as it makes progress', async () => {
    for (const loaded of [1, 2, 4]) {
      jest.advanceTimersByTime(STALL_LIMIT - 1);
      request.upload.onprogress({ loaded, total: 4 });
    }
    request.response = 'stored';
    request.onload();
    request.onloadend();
    expect(await ending).toBe('stored');
    expect(fractions).toEqual([0.25, 0.5, 1]);
  });

  test.each([
    ['stalls', () => jest.advanceTimersByTime(STALL_LIMIT)],
    ['is cancelled', () => leaving.abort()],
  ])('ends when it %s', async (_, interrupt) => {
    interrupt();
    expect(await ending).toBe('common:error.unreachable');
  });
});

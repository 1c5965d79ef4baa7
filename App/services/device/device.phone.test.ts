import { File } from 'expo-file-system';
import * as Location from 'expo-location';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';
import { locator } from './locator';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-location');

beforeEach(() => jest.clearAllMocks());

describe('the location', () => {
  test('is not asked for unless the user wants it, and a refusal is said', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await locator.locate({ ask: false })).toEqual({ status: 'denied' });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is a recent fix if there is one, and gives up on a fix that never comes', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getLastKnownPositionAsync.mockResolvedValueOnce({
      coords: { latitude: 26.9, longitude: 75.8 },
    });
    expect(await locator.locate({ ask: true })).toEqual({ status: 'found', lat: 26.9, lon: 75.8 });

    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const indoors = locator.locate({ ask: true });
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await indoors).toEqual({ status: 'unavailable' });
    jest.useRealTimers();
  });
});

describe('a document', () => {
  test('is shared as a file of its own name, which sign-out removes', async () => {
    await documents.share({
      name: 'year.ics',
      mimeType: 'text/calendar',
      content: { text: 'पर्युषण' },
    });
    const [uri, options] = shareAsync.mock.calls[0];
    expect([uri.split('/').at(-1), options.mimeType]).toEqual(['year.ics', 'text/calendar']);
    expect(await new File(uri).text()).toBe('पर्युषण');

    documents.forgetAll();
    expect(new File(uri).exists).toBe(false);
  });

  test('that cannot be downloaded says so, and a closed print dialog is no error', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');
    download.mockRejectedValueOnce(new Error('offline'));
    await expect(documents.printPdf('https://example.com/a.pdf')).rejects.toMatchObject({
      reason: 'common:error.unreachable',
    });

    download.mockImplementationOnce(async (_, file) => file);
    printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
    await expect(documents.printPdf('https://example.com/a.pdf')).resolves.toBeUndefined();
  });
});

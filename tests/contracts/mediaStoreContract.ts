import { randomBytes, randomUUID } from 'node:crypto';

import { PRIVATE_LINK_LIFE } from '../../functions/src/providers/mediaStore';

const bytesOf = async (response) => Buffer.from(await response.arrayBuffer()).toString('hex');

/**
 * What every MediaStore must do. `setUp` gives the adapter as `media`, and
 * `urlIssuedAgo(milliseconds, key)`, which is its `urlFor` with the clock set back.
 */
export function mediaStoreContract(name, setUp) {
  describe(`MediaStore: ${name}`, () => {
    let media, urlIssuedAgo;
    beforeEach(async () => {
      ({ media, urlIssuedAgo } = await setUp());
    });

    async function stored(folder, contentType, key = `${folder}/contract/${randomUUID()}`) {
      const bytes = randomBytes(2000);
      await media.upload({ bytes, contentType }, key);
      return { key, bytes, url: await media.urlFor(key) };
    }

    it.each([
      ['photos', 'image/jpeg'],
      ['receipts', 'application/pdf'],
    ])('gives back the bytes and the type of a file in %s', async (folder, contentType) => {
      const { bytes, url } = await stored(folder, contentType);
      const response = await fetch(url);
      expect(response.headers.get('content-type')).toBe(contentType);
      expect(await bytesOf(response)).toBe(bytes.toString('hex'));
    });

    it('answers a Range request', async () => {
      const { bytes, url } = await stored('media', 'audio/mpeg');
      const response = await fetch(url, { headers: { Range: 'bytes=100-199' } });
      expect(response.status).toBe(206);
      expect(await bytesOf(response)).toBe(bytes.toString('hex', 100, 200));
    });

    it("keeps a public file's address the same", async () => {
      const { key, url } = await stored('ads', 'image/jpeg');
      expect(await urlIssuedAgo(2 * PRIVATE_LINK_LIFE, key)).toBe(url);
    });

    it('opens a private file only by a fresh link of its own', async () => {
      const mine = await stored('receipts', 'application/pdf');
      const theirs = await stored('receipts', 'application/pdf');
      const expired = await urlIssuedAgo(PRIVATE_LINK_LIFE + 1000, mine.key);
      for (const url of [expired, mine.url.split('?')[0], mine.url.replace(mine.key, theirs.key)]) {
        expect((await fetch(url)).ok).toBe(false);
      }
    });

    it('replaces what a key held', async () => {
      const { key } = await stored('receipts', 'application/pdf');
      const { bytes, url } = await stored('receipts', 'application/pdf', key);
      expect(await bytesOf(await fetch(url))).toBe(bytes.toString('hex'));
    });

    it('removes a file, and can be told to twice', async () => {
      const { key, url } = await stored('receipts', 'application/pdf');
      await media.remove(key);
      await media.remove(key);
      expect((await fetch(url)).ok).toBe(false);
    });
  });
}

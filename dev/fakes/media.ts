import { createHmac, randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { isPublicKey, storageKeySchema } from '@domain/storage/keys';

import type { Clock } from '../../functions/src/providers/clock';
import { PRIVATE_LINK_LIFE, type MediaStore } from '../../functions/src/providers/mediaStore';

export interface FakeMedia extends MediaStore {
  keys(): string[];
  read(key: string): Buffer;
  /** Answers the addresses that `urlFor` gives. */
  serve: RequestListener;
}

interface Options {
  folder: string;
  clock: Clock;
  /** Where `serve` listens. */
  filesUrl: string;
}

const sign = (key: string, expires: number): string =>
  createHmac('sha256', 'fake media store').update(`${key}:${expires}`).digest('hex');

const isFile = (file: string): boolean =>
  statSync(file, { throwIfNoEntry: false })?.isFile() ?? false;

export function createFakeMedia({ folder, clock, filesUrl }: Options): FakeMedia {
  const files = path.join(folder, 'files');
  const fileOf = (key: string) => path.join(files, storageKeySchema.parse(key));
  const typeFileOf = (key: string) => path.join(folder, 'types', storageKeySchema.parse(key));

  async function writeWhole(file: string, content: Uint8Array | string) {
    const draft = path.join(folder, randomUUID());
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(draft, content);
    await rename(draft, file);
  }

  function mayRead(key: string, query: URLSearchParams): boolean {
    const expires = Number(query.get('expires'));
    const isSigned = expires > clock.now() && query.get('signature') === sign(key, expires);
    return isPublicKey(key) || isSigned;
  }

  return {
    async upload({ bytes, contentType }, key) {
      await writeWhole(typeFileOf(key), contentType);
      await writeWhole(fileOf(key), bytes);
    },

    async urlFor(key) {
      const address = `${filesUrl}/${storageKeySchema.parse(key)}`;
      if (isPublicKey(key)) return address;
      const expires = clock.now() + PRIVATE_LINK_LIFE;
      return `${address}?expires=${expires}&signature=${sign(key, expires)}`;
    },

    async remove(key) {
      await rm(fileOf(key), { force: true });
      await rm(typeFileOf(key), { force: true });
    },

    keys() {
      mkdirSync(files, { recursive: true });
      const entries = readdirSync(files, { recursive: true, encoding: 'utf8' });
      return entries.filter((entry) => isFile(path.join(files, entry)));
    },

    read: (key) => readFileSync(fileOf(key)),

    serve(request, response) {
      const { pathname, searchParams } = new URL(`http://files${request.url}`);
      const key = pathname.slice(1);
      response.setHeader('Access-Control-Allow-Origin', '*');
      if (!mayRead(key, searchParams)) return void response.writeHead(403).end();
      if (!isFile(fileOf(key))) return void response.writeHead(404).end();
      response.setHeader('Content-Type', readFileSync(typeFileOf(key), 'utf8'));
      response.setHeader('Accept-Ranges', 'bytes');
      sirv(files, { dev: true, etag: true })(request, response);
    },
  };
}

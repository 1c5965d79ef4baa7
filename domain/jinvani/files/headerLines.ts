import { asKey } from './choices';

const namedAlike = 'id title aliases author century category sect recension language source';
const fieldOfHeader = new Map([
  ...namedAlike.split(' ').map((field) => [field, field] as const),
  ...Object.entries({
    latintitle: 'titleLatin',
    titlelatin: 'titleLatin',
    englishtitle: 'titleLatin',
    alias: 'aliases',
    nativeauthor: 'authorNative',
    credit: 'source',
  }),
]);

/** Reads `Sect: Digambar` as a field of the JSON form; null if the line is no header line. */
export function readHeaderLine(line: string): { field: string; value: unknown } | null {
  // On an Indic keyboard the visarga is the key that looks like a colon.
  const [, label = '', typed = ''] = /^([a-z _-]+)[:：ःઃ=](.*)$/i.exec(line) ?? [];
  const field = fieldOfHeader.get(asKey(label));
  if (!field) return null;
  if (field === 'aliases')
    return { field, value: typed.split(/[,;]/).filter((name) => name.trim()) };
  return { field, value: typed.trim() || undefined };
}

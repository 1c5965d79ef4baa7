export const scripts = ['devanagari', 'gujarati', 'kannada', 'tamil', 'latin'] as const;
export type Script = (typeof scripts)[number];

export interface ScriptRun {
  script: Script;
  text: string;
}

function scriptOfLetter(code: number): Script | undefined {
  // The dandas sit in the Devanagari block, but every Indic script writes them.
  if (code === 0x964 || code === 0x965) return undefined;
  if (code >= 0x900 && code <= 0x97f) return 'devanagari';
  if (code >= 0xa80 && code <= 0xaff) return 'gujarati';
  if (code >= 0xb80 && code <= 0xbff) return 'tamil';
  if (code >= 0xc80 && code <= 0xcff) return 'kannada';
  const isPlainLatin = (code | 0x20) >= 0x61 && (code | 0x20) <= 0x7a;
  const isAccented = (code >= 0xc0 && code <= 0x24f) || (code >= 0x1e00 && code <= 0x1eff);
  return isPlainLatin || isAccented ? 'latin' : undefined;
}

/** Cuts text wherever its script changes. Digits, spaces and punctuation stay with their run. */
export function splitByScript(text: string): ScriptRun[] {
  const runs: ScriptRun[] = [];
  let start = 0;
  let current: Script | undefined;
  for (let index = 0; index < text.length; index++) {
    const script = scriptOfLetter(text.charCodeAt(index));
    if (!script || script === current) continue;
    if (current) {
      runs.push({ script: current, text: text.slice(start, index) });
      start = index;
    }
    current = script;
  }
  if (text) runs.push({ script: current ?? 'latin', text: text.slice(start) });
  return runs;
}

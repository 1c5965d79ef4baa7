/** Runs in the page: names each text that is cut off, spills out of its box, or is not words. */
export function findLayoutFaults({ mayBreakWords }: { mayBreakWords: boolean }): string[] {
  const SLACK = 2;
  const faults = new Set<string>();
  const range = document.createRange();

  function spill(text: Node, owner: HTMLElement): string | undefined {
    range.selectNodeContents(text);
    const ink = range.getBoundingClientRect();
    // A font's own box is taller than its line, without any ink there.
    const lead = parseFloat(getComputedStyle(owner).fontSize) / 4;
    let [checksX, checksY] = [true, true];
    for (let box: HTMLElement | null = owner; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.textOverflow === 'ellipsis') return undefined;
      if (/auto|scroll/.test(style.overflowX)) checksX = false;
      if (/auto|scroll/.test(style.overflowY)) checksY = false;
      const isDrawn =
        style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderLeftWidth !== '0px';
      const isEdge = box === owner || isDrawn || style.overflow !== 'visible';
      if (!isEdge || /^(inline|contents)$/.test(style.display)) continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      // A space at the end of a line hangs past the box.
      if (checksX && (ink.left < left - SLACK || ink.right > right + SLACK + 1.5 * lead))
        return 'too wide';
      if (checksY && (ink.top < top - lead || ink.bottom > bottom + lead)) return 'too tall';
    }
    return undefined;
  }

  function brokenWord(text: Node): string | undefined {
    return [
      ...(text.textContent ?? '').matchAll(/[\p{L}\p{M}]{2,16}(?![\p{L}\p{M}])|₹[\d,]*\d/gu),
    ].find((word) => {
      if (/[\p{L}\p{M}]/u.test(text.textContent?.[word.index - 1] ?? '')) return false;
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      return new Set([...range.getClientRects()].map((line) => line.top)).size > 1;
    })?.[0];
  }

  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const words = text.textContent?.trim();
    const owner = text.parentElement;
    if (!words || !owner?.checkVisibility({ opacityProperty: true })) continue;
    if (owner.closest('svg, textarea, [aria-hidden=true]')) continue;
    // At the reader's large sizes a Sanskrit compound is wider than the screen.
    const broken = !mayBreakWords && !owner.closest('[data-testid=lines]') && brokenWord(text);
    const isRaw = /{{|\bundefined\b|\bNaN\b|^[a-z]+[.:][a-z]\w+(\.\w+)*$|^[a-z]+[A-Z]\w*$/.test(
      words,
    );
    const fault = spill(text, owner) ?? (isRaw ? 'not words' : broken && `breaks ${broken}`);
    if (fault) faults.add(`${fault}: ${words.slice(0, 50)}`);
  }
  return [...faults];
}

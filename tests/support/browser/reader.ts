import { expect, type Locator, type Page } from '@playwright/test';

/** The screens under the one in front stay in the page, hidden. */
export const shown = (page: Page, testId: string | RegExp): Locator =>
  page.getByTestId(testId).filter({ visible: true });

export async function expectVerseAtTop(page: Page, position: number): Promise<void> {
  const topOf = async (testId: string) => (await shown(page, testId).boundingBox())?.y ?? NaN;
  await expect
    .poll(async () => Math.abs((await topOf(`verse-${position}`)) - (await topOf('verses'))))
    .toBeLessThan(4);
}

export async function goToVerse(page: Page, typed: string): Promise<void> {
  await shown(page, 'place').click();
  await shown(page, 'go-number').fill(typed);
  await shown(page, 'go').click();
}

/** Scrolls a list to one end, and gives the test ids with this prefix in the order that they came into view. */
export function scrollThrough(
  list: Locator,
  prefix: string,
  step: number,
  most = Infinity,
): Promise<string[]> {
  return list.evaluate(
    async (root, { prefix, step, most }) => {
      const scroller =
        [root, ...root.querySelectorAll('div')].findLast((each) =>
          /auto|scroll/.test(getComputedStyle(each).overflowY),
        ) ?? root;
      const seen = new Set<string>();
      for (let stuck = 0; stuck < 10 && seen.size < most;) {
        const frame = scroller.getBoundingClientRect();
        const inView = [...scroller.querySelectorAll(`[data-testid^="${prefix}"]`)]
          .map((row) => ({
            id: row.getAttribute('data-testid') ?? '',
            box: row.getBoundingClientRect(),
          }))
          .filter(({ box }) => box.bottom > frame.top + 1 && box.top < frame.bottom)
          .sort((one, other) => (one.box.top - other.box.top) * step);
        for (const { id } of inView) seen.add(id.slice(prefix.length));
        const before = scroller.scrollTop;
        scroller.scrollTop += step;
        stuck = scroller.scrollTop === before ? stuck + 1 : 0;
        await new Promise((resume) => requestAnimationFrame(() => setTimeout(resume)));
      }
      return [...seen];
    },
    { prefix, step, most },
  );
}

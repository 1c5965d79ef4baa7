import { expect, test } from '../support/browser/fixtures';

/** Notes the source of each module that the bundle evaluates before the tithi is on the page. */
function watchModules() {
  let define;
  window.modules = [];
  Object.defineProperty(window, '__d', {
    set: (metros) => (define = metros),
    get:
      () =>
      (factory, ...rest) => {
        const entry = { source: String(factory), isEarly: false };
        window.modules.push(entry);
        const watched = (...args) => {
          entry.isEarly = !document.querySelector('[data-testid=today]');
          factory(...args);
        };
        define(watched, ...rest);
      },
  });
}

test('the tithi waits for no network, table, map, Firebase or other language', async ({
  page,
  app,
}) => {
  await page.addInitScript(watchModules);
  await app.network('silent');
  const homePlace = { name: 'Jaipur', lat: 26.9, lon: 75.8, zone: 'Asia/Kolkata', source: 'town' };
  await app.open('', { stores: { calendar: { homePlace } } });
  await expect(page.getByTestId('today')).toBeVisible({ timeout: 10_000 });

  // One answer for each module whose source matches.
  const wereEarly = (pattern) =>
    page.evaluate(
      (wanted) => [
        ...new Set(
          window.modules.filter(({ source }) => wanted.test(source)).map(({ isEarly }) => isEarly),
        ),
      ],
      pattern,
    );
  expect(await wereEarly(/appName:"Parvadeep"/)).toEqual([true]);
  expect(await wereEarly(/appName:"\\u0/)).toEqual([false]);
  const zodsSpanish = /Demasiado grande/;
  expect(await wereEarly(zodsSpanish)).toEqual([false]);
  expect(await wereEarly(/firestore\.googleapis\.com/)).toEqual([false]);
  const largeTable = /^.{0,60}exports=[^]{100000}/;
  expect(await wereEarly(largeTable)).toEqual([false]);
});

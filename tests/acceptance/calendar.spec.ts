import { readFile } from 'node:fs/promises';

import { knownTrusts } from '../../dev/seed/knownTrusts';
import { expect, test } from '../support/browser/fixtures';
import { JAIPUR } from '../support/browser/openApp';
import { devOperator, tempFile } from '../support/operator';

const jaipur = { name: 'Jaipur', lat: 26.9124, lon: 75.7873, zone: 'Asia/Kolkata', source: 'town' };
const edison = { ...jaipur, name: 'Edison', lat: 40.5187, lon: -74.4121, zone: 'America/New_York' };

const scheduleOf = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('dev/schedule') ?? '[]'));

async function sharedBy(page, testID) {
  // An empty answer leaves the page where it is.
  await page.route('https://wa.me/**', (route) => route.fulfill({ status: 204 }));
  const opening = page.waitForRequest('https://wa.me/**');
  await page.getByTestId(testID).click();
  return new URL((await opening).url()).searchParams.get('text');
}

test('check 10: after a restart in airplane mode the published month is readable, and Donate is disabled', async ({
  page,
  app,
}) => {
  // No other test looks at this year. Its Samvatsari is computed a month later, on 21 September.
  const thought = 'Words & more? #1';
  await Promise.all([
    devOperator(
      'import',
      'calendar',
      tempFile('days.csv', 'date,tradition,paksha,tithi\n2031-08-25,sthanakvasi,sud,8'),
    ),
    devOperator(
      'import',
      'thoughts',
      tempFile('thoughts.csv', `date,text_en,attribution\n2031-08-20,${thought},A sadhvi`),
    ),
  ]);
  await devOperator(
    'import',
    'observances',
    tempFile('parvs.csv', 'date,tradition,id\n2031-08-23,sthanakvasi,samvatsari'),
  );

  await page.clock.setSystemTime('2031-08-20T10:00+05:30');
  const stores = { calendar: { tradition: 'sthanakvasi', homePlace: jaipur } };
  await app.open('', { sect: 'shwetambar', stores });
  await expect(page.getByTestId('next-observance')).toContainText('Paryushan · Day 5 of 8');
  await expect(page.getByTestId('thought')).toHaveText(thought);

  async function donateButton() {
    await page.getByTestId('tab-Explore').click();
    await page.getByTestId(`place-row-${knownTrusts.mandir80G.place.id}`).click();
    return page.getByTestId('donate');
  }
  const goBack = () => page.getByRole('button', { name: 'Back' }).click();
  await expect(await donateButton()).toBeEnabled();
  await goBack();
  await page.getByTestId('tab-Home').click();

  for (const network of ['silent', 'none']) {
    await app.network(network);
    await page.reload();
    await expect(page.getByTestId('tithi')).toHaveText('Adhik Bhadrapada Shukla Dooj');
    await expect(page.getByTestId('thought')).toHaveText(thought);
  }
  expect(await sharedBy(page, 'share-thought')).toBe(`${thought}\n— A sadhvi`);

  await page.getByTestId('open-calendar').click();
  await expect(page.getByText('Offline').last()).toBeVisible();
  await expect(page.getByTestId('month-grid').getByRole('button')).toHaveCount(31);
  await expect(page.getByTestId('day-2031-08-23')).toHaveAccessibleName(/, Samvatsari$/);
  await expect(page.getByTestId('day-2031-08-25')).toHaveAccessibleName(/Ashtami, Parva tithi/);
  await page.getByTestId('next-month').click();
  await expect(page.getByTestId('day-2031-09-21')).toHaveAccessibleName(/Panchami, Parva tithi$/);

  await goBack();
  await expect(await donateButton()).toBeDisabled();
});

test.describe('on a phone whose clock is in another zone', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test("today turns at the user's own midnight, across daylight saving", async ({ page, app }) => {
    await page.clock.install({ time: '2026-03-07T23:50-05:00' });
    await app.network('none');
    await app.open('', { stores: { calendar: { homePlace: edison } } });
    await expect(page.getByText(/Saturday,? 7 March/)).toBeVisible();
    await expect(page.getByTestId('home-sunset')).toHaveText(/5:55\spm/);

    await page.clock.fastForward('11:00');
    await expect(page.getByText(/Sunday,? 8 March/)).toBeVisible();
    await expect(page.getByTestId('home-sunset')).toHaveText(/6:56\spm/);
  });
});

test('Home shows no times until it knows the place, and then follows a traveller', async ({
  page,
  app,
  context,
}) => {
  await page.clock.setSystemTime('2026-01-01T09:00+05:30');
  await app.open('', { sect: 'shwetambar', location: JAIPUR });
  await expect(page.getByTestId('tithi')).toHaveText('Pausha Shukla Teras');
  await expect(page.getByTestId('home-sunset')).toHaveCount(0);

  await page.getByTestId('choose-tradition').click();
  await page.getByTestId('tradition-tapagachchha').click();
  await page.getByTestId('choose-place').click();
  await page.getByTestId('place-locate').click();
  await expect(page.getByTestId('tithi-tradition')).toContainText('Tapagachchha');
  await expect(page.getByTestId('home-navkarsi')).toHaveText(/8:04\sam/);
  await expect(page.getByTestId('home-sunset')).toHaveText(/5:44\spm/);

  await page.getByTestId('open-reminders').click();
  expect(await scheduleOf(page)).toEqual([]);
  await page.getByTestId('remind-sunset').click();
  await page.getByTestId('remind-parvaTithis').click();
  await expect
    .poll(async () => (await scheduleOf(page)).slice(0, 2))
    .toMatchObject([
      { at: Date.parse('2026-01-01T16:56+05:30'), title: expect.stringContaining('5:44') },
      { title: 'Tomorrow: Pausha Shukla Chaudas', link: 'calendar/2026-01-02' },
    ]);
  expect(await scheduleOf(page)).toHaveLength(64);

  await context.setGeolocation({ latitude: 22.5726, longitude: 88.3639 });
  await page.reload();
  await expect.poll(async () => (await scheduleOf(page))[0].body).toContain('Kolkata');
  expect((await scheduleOf(page))[0].title).toContain('5:03');

  await page.getByTestId('remind-sunset').click();
  await page.getByTestId('remind-parvaTithis').click();
  await expect.poll(() => scheduleOf(page)).toEqual([]);
});

test('a devotee swipes, jumps to a date, shares it, and asks when Das Lakshan is', async ({
  page,
  app,
}) => {
  await page.clock.setSystemTime('2026-01-10T09:00+05:30');
  await app.open('calendar', { stores: { calendar: { homePlace: jaipur } } });
  const month = (name) => expect(page.getByRole('heading', { name })).toBeVisible();
  await month('January 2026');
  await page.mouse.move(300, 350);
  await page.mouse.down();
  await page.mouse.move(100, 350, { steps: 8 });
  await page.mouse.up();
  await month('February 2026');

  await page.getByTestId('go-to-date').click();
  await page.getByTestId('date-picker').fill('2026-03-30');
  await page.getByTestId('date-picker-done').click();
  await expect(page.getByTestId('observance-mahavir-janma-kalyanak')).toBeVisible();
  await expect(page.getByTestId('fact-tithi')).toHaveText('Shukla Baras');
  await expect(page.getByTestId('why-tithi')).toContainText('six ghatis');
  expect(await sharedBy(page, 'share-day')).toMatch(
    /Chaitra Shukla Teras\n\nMahavir Jayanti[^]*Navkarsi: 7:09/,
  );

  await page.getByRole('button', { name: 'Back' }).click();
  await month('March 2026');
  await page.getByTestId('this-month').click();
  await month('January 2026');

  await page.getByTestId('open-upcoming').click();
  const downloading = page.waitForEvent('download');
  await page.getByTestId('share-ics').click();
  const file = await readFile(await (await downloading).path(), 'utf8');
  expect(file.match(/BEGIN:VEVENT/g).length).toBeGreaterThan(200);
  expect(file).toMatch(/SUMMARY:Das Lakshan\s+DTSTAMP:\w+\s+DTSTART;VALUE=DATE:20260916/);

  await page.getByTestId('upcoming-search').fill('दसलक्षण');
  await expect(page.getByRole('button', { name: /Das Lakshan · 10 days/ })).toContainText('16Sep');
});

import { execFileSync } from 'node:child_process';

import { operate } from '../../tests/support/operator';

const edison = '--lat 40.5187 --lon=-74.4121 --zone America/New_York';
const run = (line) => operate(null, ...line.split(' '));

test('calendar writes a row for each day, and leaves out a sunrise that does not come', async () => {
  const { output } = await run(
    'calendar --lat 69.65 --lon 18.96 --zone Europe/Oslo --from 2026-05-10 --to 2026-05-25',
  );
  const [header, ...rows] = output.split('\n');
  expect(header).toBe(
    'date,sunrise,sunset,tithi,tithi_ends,nakshatra,nakshatra_ends,yoga,karana,month,adhik',
  );
  expect(rows).toHaveLength(16);
  expect(rows[0]).toMatch(/^2026-05-10,2026-05-10T00:\d\d:\d\dZ,2026-05-10T2.*,2,0$/);
  expect(rows[15]).toMatch(/^2026-05-25,,,10,.*,3,1$/);
});

test('observances lists a parv of several days on its first alone', async () => {
  const list = async (from) =>
    (await run(`observances --tradition Tapagachchha --from ${from} --to 2026-09-15`)).output;
  expect(await list('2026-09-08')).toMatch(/^date,id,title\n2026-09-08,paryushan,Paryushan\n/);
  expect(await list('2026-09-13')).toBe('date,id,title\n2026-09-15,samvatsari,Samvatsari');
});

test.each([
  [`${edison} --from 2027-02-01 --to 2027-01-01`, '--to is before --from'],
  [`${edison} --from 1949-12-31 --to 2027-01-01`, 'between 1950 and 2100'],
  [`${edison} --from 2027-02-30 --to 2027-03-01`, 'not a date'],
  [`${edison} --zone Mars/Olympus`, 'not a time zone'],
  [`${edison} --lon 74.4 --from 2027-01-01 --to 2027-01-02`, 'far from --zone America/New_York'],
  ['--lat 91', 'from -90 to 90'],
])('calendar %s is refused', async (options, cause) => {
  expect(await run(`calendar ${options}`)).toEqual({
    exitCode: 1,
    output: '',
    errors: expect.stringContaining(cause),
  });
});

test.each([
  ['Pacific/Kiritimati', `calendar ${edison} --from 2027-03-01 --to 2027-11-30`],
  ['America/Los_Angeles', 'observances --tradition digambar --from 2027-01-01 --to 2027-12-31'],
])('a machine in %s gives the same listing', async (TZ, line) => {
  const command = ['--import', 'tsx', 'operator/index.ts', ...line.split(' ')];
  const there = execFileSync(process.execPath, command, {
    env: { ...process.env, TZ },
    encoding: 'utf8',
  });
  expect(there.trim()).toBe((await run(line)).output);
});

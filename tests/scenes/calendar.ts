import type { Scene, Step } from './scene';

const jaipur = {
  name: 'Jaipur',
  localNames: ['जयपुर', 'જયપુર', 'ಜೈಪುರ', 'ஜெய்ப்பூர்'],
  lat: 26.9124,
  lon: 75.7873,
  zone: 'Asia/Kolkata',
  source: 'town',
};
const tromso = { name: 'Tromsø', lat: 69.65, lon: 18.96, zone: 'Europe/Oslo', source: 'town' };

const inJaipur = { stores: { calendar: { homePlace: jaipur } } };
const following = (tradition: string): Partial<Scene> => ({
  sect: 'shwetambar',
  stores: { calendar: { homePlace: jaipur, tradition } },
});
const refuseNotifications: Step = ({ page }) =>
  page.evaluate(() => localStorage.setItem('dev/notifications', 'denied'));

export const scenes: Scene[] = [
  { name: 'home', path: '', ...inJaipur, steps: [{ see: 'next-observance' }] },
  { name: 'home-offline', path: '', ...inJaipur, network: 'none', steps: [{ see: 'thought' }] },
  { name: 'home-nothing-chosen', path: '', sect: 'shwetambar', steps: [{ see: 'choose-place' }] },
  { name: 'tradition', path: '', sect: 'shwetambar', steps: [{ tap: 'choose-tradition' }] },
  { name: 'place-denied', path: '', steps: [{ tap: 'choose-place' }, { tap: 'place-locate' }] },
  { name: 'month', path: 'calendar', ...following('tapagachchha'), steps: [{ see: 'month-grid' }] },
  { name: 'month-offline', path: 'calendar', network: 'none', steps: [{ tap: 'next-month' }] },
  { name: 'day-six-ghatis', path: 'calendar/2026-03-30', ...inJaipur },
  { name: 'day-expected', path: 'calendar/2026-09-16', ...following('sthanakvasi') },
  { name: 'day-no-place', path: 'calendar/2026-05-23' },
  { name: 'day-polar', path: 'calendar/2026-12-21', stores: { calendar: { homePlace: tromso } } },
  { name: 'day-unknown', path: 'calendar/2027-02-30' },
  { name: 'upcoming', path: 'calendar/upcoming', steps: [{ see: 'upcoming-search' }] },
  {
    name: 'upcoming-empty',
    path: 'calendar/upcoming',
    steps: [{ fill: 'upcoming-search', text: 'Easter' }, { see: 'upcoming-empty' }],
  },
  { name: 'settings', path: 'calendar/settings', ...following('khartargachchha') },
  {
    name: 'reminders',
    path: 'calendar/reminders',
    ...inJaipur,
    steps: [{ tap: 'remind-sunset' }, { tap: 'remind-parvaTithis' }, { see: 'evening-hour' }],
  },
  {
    name: 'reminders-blocked',
    path: 'calendar/reminders',
    steps: [refuseNotifications, { tap: 'remind-sunset' }, { see: 'reminders-blocked' }],
  },
];

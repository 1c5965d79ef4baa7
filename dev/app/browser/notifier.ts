import type { Notifier } from '@/services/device/types';

const PERMISSION = 'dev/notifications';
const SCHEDULE = 'dev/schedule';
const TOKEN = 'dev/pushToken';
const TAP_EVENT = 'dev/notificationTap';

/** Keeps its state in localStorage, where a test can set the permission and read the schedule. */
export const notifier: Notifier = {
  isAllowed: async () => localStorage.getItem(PERMISSION) === 'allowed',

  ask() {
    localStorage.setItem(PERMISSION, localStorage.getItem(PERMISSION) ?? 'allowed');
    return notifier.isAllowed();
  },

  // As if the user had allowed them in the phone's settings, and come back.
  async openSettings() {
    localStorage.setItem(PERMISSION, 'allowed');
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  },

  replaceSchedule: async (_, schedule) => localStorage.setItem(SCHEDULE, JSON.stringify(schedule)),

  async pushToken() {
    if (!(await notifier.isAllowed())) return null;
    const token = localStorage.getItem(TOKEN) ?? crypto.randomUUID();
    localStorage.setItem(TOKEN, token);
    return { token, platform: 'web' };
  },

  onTap(open) {
    const follow = (event: Event) => event instanceof CustomEvent && open(String(event.detail));
    window.addEventListener(TAP_EVENT, follow);
    return () => window.removeEventListener(TAP_EVENT, follow);
  },
};

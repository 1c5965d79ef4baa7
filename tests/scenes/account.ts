import type { Scene, Step } from './scene';

const write: Step = {
  fill: 'message',
  text: 'My payment of ₹501 went through, but I have no receipt.',
};
const confirming: Step[] = [{ tap: 'delete-account' }, { see: 'confirm' }];
const refuseNotifications: Step = ({ page }) =>
  page.evaluate(() => localStorage.setItem('dev/notifications', 'denied'));
const seeError: Step = ({ page }) => page.getByRole('alert').last().waitFor();

export const scenes: Scene[] = [
  { name: 'support', path: 'support', as: 'devotee', steps: [{ see: 'my-messages' }] },
  {
    name: 'support-signed-out',
    path: 'support',
    steps: [{ fill: 'reply-mobile', text: '98765' }, { tap: 'send' }],
  },
  {
    name: 'support-sent',
    path: 'support',
    as: 'fresh',
    steps: [write, { tap: 'send' }, { see: 'support-sent' }],
  },
  { name: 'messages', path: 'support/messages', as: 'devotee', steps: [{ see: 'ticket' }] },
  {
    name: 'messages-empty',
    path: 'support/messages',
    as: 'newcomer',
    steps: [{ see: 'no-messages' }],
  },
  {
    name: 'messages-offline',
    path: 'support/messages',
    as: 'devotee',
    network: 'none',
    steps: [{ see: 'error-state' }],
  },
  {
    name: 'notifications',
    path: 'profile/notifications',
    as: 'devotee',
    steps: [{ see: 'topic-ads' }],
  },
  {
    name: 'notifications-blocked',
    path: 'profile/notifications',
    as: 'devotee',
    steps: [refuseNotifications, { tap: 'allow-pushes' }, { see: 'pushes-blocked' }],
  },
  { name: 'notifications-signed-out', path: 'profile/notifications', steps: [{ see: 'sign-in' }] },
  { name: 'privacy', path: 'privacy', steps: [{ see: 'privacy' }] },
  { name: 'delete', path: 'profile/delete', as: 'devotee', steps: [{ see: 'delete-account' }] },
  {
    name: 'delete-failed',
    path: 'profile/delete',
    as: 'fresh',
    steps: [...confirming, { network: 'none' }, { tap: 'confirm' }, seeError],
  },
  {
    name: 'delete-done',
    path: 'profile/delete',
    as: 'fresh',
    steps: [...confirming, { tap: 'confirm' }, { see: 'account-deleted' }],
  },
];

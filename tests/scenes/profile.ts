import { freshMobile } from '../support/makers';
import type { Scene } from './scene';

const welcome = { path: '', onboarded: false };

export const scenes: Scene[] = [
  { name: 'welcome-language', ...welcome },
  { name: 'welcome-sect', ...welcome, steps: [{ tap: 'continue' }] },
  {
    name: 'welcome-tradition',
    ...welcome,
    steps: [{ tap: 'continue' }, { tap: 'sect-shwetambar' }],
  },
  { name: 'welcome-place', ...welcome, steps: [{ tap: 'continue' }, { tap: 'sect-digambar' }] },
  { name: 'signed-out', path: 'profile' },
  { name: 'signed-in', path: 'profile', as: 'devotee', steps: [{ see: 'user-code' }] },
  { name: 'offline', path: 'profile', as: 'devotee', network: 'none' },
  { name: 'language', path: 'profile', steps: [{ tap: 'change-language' }] },
  { name: 'sign-out', path: 'profile', as: 'devotee', steps: [{ tap: 'sign-out' }] },
  {
    name: 'details',
    path: 'profile/details',
    as: 'devotee',
    steps: [{ fill: 'pan', text: 'ABC' }, { tap: 'save' }],
  },
  { name: 'credits', path: 'credits' },
  {
    name: 'sign-in',
    path: 'sign-in',
    steps: [{ fill: 'mobile', text: '98765' }, { tap: 'send-code' }],
  },
  {
    name: 'sign-in-code',
    path: 'sign-in',
    steps: [
      ({ page }) => page.getByTestId('mobile').fill(freshMobile()),
      { tap: 'send-code' },
      { tap: 'dev-sms-code' },
    ],
  },
];

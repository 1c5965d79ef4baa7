import type { Scene } from './scene';

export const scenes: Scene[] = [
  { name: 'bhajans', path: 'media', steps: [{ see: 'audio-item' }] },
  {
    name: 'player',
    path: 'media',
    steps: [
      { tap: 'audio-item' },
      ({ page }) =>
        page
          .getByText(/^0:(?!00)\d\d \//)
          .last()
          .waitFor(),
      { tap: 'play-pause' },
      { tap: 'open-player' },
    ],
  },
  {
    name: 'video',
    path: 'media',
    steps: [{ tap: 'kind-video' }, { tap: 'video-item' }, { see: 'video' }],
  },
  { name: 'offline', path: 'media', network: 'none' },
];

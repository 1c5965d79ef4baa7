import type { Scene } from './scene';

const seatThree = [{ tap: 'pick-jina-1' }, { tap: 'pick-jina-2' }, { tap: 'pick-jina-3' }];

export const scenes: Scene[] = [
  { name: 'empty', path: 'mandir', steps: [{ tap: 'shelf-backgrounds' }] },
  { name: 'arranged', path: 'mandir', sect: 'shwetambar', steps: seatThree },
  { name: 'offline', path: 'mandir', as: 'fresh', network: 'none' },
];

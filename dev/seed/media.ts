import path from 'node:path';

import { publishMedia } from '../../operator/media/publish';
import type { DevContext } from '../context';

const clips = {
  'evening.mp3': 'संध्या आरती की धुन',
  'bells.mp3': 'Temple bells',
  'morning.mp3': 'Prabhat dhun',
  'deep.mp4': 'દીપ દર્શન',
  'aarti.mp4': 'The evening lamp',
};

export async function seedMedia(context: DevContext): Promise<void> {
  for (const [file, title] of Object.entries(clips)) {
    await publishMedia(context, path.join(__dirname, 'clips', file), title);
  }
}

import { locator } from '@/services/device/locator';
import type { Device } from '@/services/device/types';

import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { notifier } from './notifier';
import { usePretendLocation } from './PhoneFrame';

const JAIPUR = { lat: 26.9175, lon: 75.8037 };

/** Stand-ins for the modules that have no web build. */
export const browser: Device = {
  documents,
  notifier,
  locator: {
    locate: async (options) =>
      usePretendLocation.getState().isInJaipur
        ? { status: 'found', ...JAIPUR }
        : locator.locate(options),
  },
  get DatePicker() {
    return DatePicker;
  },
  async shrinkImage(uri, maxSide) {
    const picture = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxSide / Math.max(picture.width, picture.height));
    const canvas = new OffscreenCanvas(picture.width * scale, picture.height * scale);
    canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
  },
};

import { SystemDatePicker } from '@/components/common/SystemDatePicker';
import { documents } from '@/services/device/documents';
import { locator } from '@/services/device/locator';
import { notifier } from '@/services/device/notifier';
import { shrinkImage } from '@/services/device/shrinkImage';
import type { Device } from '@/services/device/types';

/** Getters, because the bundler evaluates a module on first use and a launch needs none of these. */
export const phone: Device = {
  get documents() {
    return documents;
  },
  get notifier() {
    return notifier;
  },
  get locator() {
    return locator;
  },
  get DatePicker() {
    return SystemDatePicker;
  },
  shrinkImage: (uri, maxSide) => shrinkImage(uri, maxSide),
};

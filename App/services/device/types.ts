import type { ComponentType } from 'react';

export interface SharedFile {
  /** With its extension, and no folder. */
  name: string;
  mimeType: string;
  content: { url: string } | { text: string };
}

export interface Documents {
  share(file: SharedFile): Promise<void>;
  printPdf(url: string): Promise<void>;
  /** Removes the copies that sharing and printing left on the phone. */
  forgetAll(): void;
}

export interface LocalNotification {
  at: number;
  title: string;
  body: string;
  /** The deep-link path that a tap opens, such as `calendar/2027-01-07`. */
  link: string;
}

/** Android lists these in its settings, under a name in the user's language. */
export interface NotificationChannel {
  id: 'reminders' | 'updates';
  name: string;
}

export interface Notifier {
  isAllowed(): Promise<boolean>;
  ask(channel: NotificationChannel): Promise<boolean>;
  /** The phone's own page for this app, where a refusal can be taken back. */
  openSettings(): Promise<void>;
  /** Cancels every pending notification, then schedules these. */
  replaceSchedule(channel: NotificationChannel, schedule: LocalNotification[]): Promise<void>;
  /** Null while notifications are not allowed. */
  pushToken(channel: NotificationChannel): Promise<{ token: string; platform: string } | null>;
  /** Also reports the tap that launched the app. Returns the way to stop listening. */
  onTap(open: (link: string) => void): () => void;
}

export type LocationAnswer =
  { status: 'found'; lat: number; lon: number } | { status: 'denied' | 'unavailable' };

export interface Locator {
  /** With `ask: false` it never shows the system's prompt, and answers `denied` instead. */
  locate(options: { ask: boolean }): Promise<LocationAnswer>;
}

export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** Read and returned in the phone's own time zone. */
  value: Date;
  earliest?: Date;
  latest?: Date;
  onPick: (value: Date) => void;
  onClose: () => void;
}

/** What the app needs of a phone, where a browser has nothing or something else to offer. */
export interface Device {
  documents: Documents;
  notifier: Notifier;
  locator: Locator;
  /** Returns the address of a JPEG whose longer side is at most `maxSide`. */
  shrinkImage(uri: string, maxSide: number): Promise<string>;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}

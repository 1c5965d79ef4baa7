import { openURL } from 'expo-linking';

import { ads, type AdText } from '@domain/ads/ad';
import { adCalls } from '@domain/ads/calls';
import { contactSchema, isEmail } from '@domain/ads/contact';
import { adsInCity, adsOfUser } from '@domain/ads/queries';
import type { ReportCause } from '@domain/ads/report';

import { callServer } from './firebase/calls';
import { readDocument, writeDocument } from './firebase/documents';
import type { Cursor } from './firebase/pages';
import { readPage } from './firebase/queries';

const PAGE_SIZE = 15;

export const readCityAds = (city: string, after: Cursor | null) =>
  readPage(adsInCity, ['approved', city, Date.now()], PAGE_SIZE, after);

export const readOwnAds = (userId: string, after: Cursor | null) =>
  readPage(adsOfUser, [userId], PAGE_SIZE, after);

export const readAd = (adId: string) => readDocument(ads, adId);

export interface Submission extends AdText {
  id: string;
  userId: string;
  imageKey: string | null;
}

export async function submitAd({ imageKey, ...ad }: Submission): Promise<void> {
  await callServer(adCalls, 'permit', { adId: ad.id });
  await writeDocument(ads, { ...ad, status: 'pending', submittedAt: Date.now() });
  await callServer(adCalls, 'setImage', { adId: ad.id, imageKey });
}

export const removeAd = (adId: string) => callServer(adCalls, 'remove', { adId });

export const reportAd = (adId: string, cause: ReportCause) =>
  callServer(adCalls, 'report', { adId, cause });

export async function openContact(stored: string): Promise<void> {
  const contact = contactSchema.parse(stored);
  await openURL(isEmail(contact) ? `mailto:${contact}` : contact);
}

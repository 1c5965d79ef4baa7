import type { Language } from '@domain/core/languages';
import { INDIA_ZONE } from '@domain/core/time';
import { wallClock } from '@domain/panchang/zone';

// The hours after midnight are "early morning", since "Saturday night, 2:10" would mean Sunday.
const firstHours = [0, 4, 12, 16, 20];

/** `Intl` writes AM and PM in Latin letters in all of these. */
const partsOfDay: Record<Exclude<Language, 'en'>, string[]> = {
  hi: ['तड़के', 'सुबह', 'दोपहर', 'शाम', 'रात'],
  gu: ['મળસ્કે', 'સવારે', 'બપોરે', 'સાંજે', 'રાત્રે'],
  mr: ['पहाटे', 'सकाळी', 'दुपारी', 'सायं.', 'रात्री'],
  kn: ['ಮುಂಜಾನೆ', 'ಬೆಳಿಗ್ಗೆ', 'ಮಧ್ಯಾಹ್ನ', 'ಸಂಜೆ', 'ರಾತ್ರಿ'],
  ta: ['அதிகாலை', 'காலை', 'மதியம்', 'மாலை', 'இரவு'],
};

function dialAt(minutes: number, language: Language): string {
  const hour = Math.floor(minutes / 60);
  const dial = `${hour % 12 || 12}:${String(minutes % 60).padStart(2, '0')}`;
  return language === 'en' ? `${dial}\u00a0${hour < 12 ? 'am' : 'pm'}` : dial;
}

/** For a narrow place whose label, such as "Sunset", already tells the part of the day. */
export const formatShortTime = (instant: number, language: Language, zone = INDIA_ZONE): string =>
  dialAt(wallClock(instant, zone).minutes, language);

export function formatTime(instant: number, language: Language, zone = INDIA_ZONE): string {
  const { minutes } = wallClock(instant, zone);
  const dial = dialAt(minutes, language);
  if (language === 'en') return dial;
  const part = firstHours.findLastIndex((hour) => hour * 60 <= minutes);
  return `${partsOfDay[language][part]} ${dial}`;
}

import { DAY } from '../core/clock';
import type { CivilDay } from './civilDay';
import type { Site } from './place';
import {
  ARCSECOND,
  RADIAN,
  type SkyTime,
  obliquity,
  sunLongitude,
  toInstant,
  toSkyTime,
} from './sky';
import { zoneOffset } from './zone';

// Sunrise and sunset are those of the upper limb, with 34′ of refraction, at sea level.
const REFRACTION = 34 / 60;
const RADIUS_LESS_PARALLAX = (959.63 - 8.79) * ARCSECOND;

function meanNoon(day: CivilDay, { lon, zone }: Site): SkyTime {
  const noon = (day + 0.5 - lon / 360) * DAY;
  // Only in the Pacific does a zone keep the date of the other side of the date line.
  const daysAhead = Math.abs(lon) > 140 ? Math.round(zoneOffset(zone, noon) / DAY - lon / 360) : 0;
  return toSkyTime(noon) - daysAhead;
}

function horizonCrossing(day: CivilDay, site: Site, side: -1 | 1): number | null {
  const noon = meanNoon(day, site);
  const latitude = site.lat * RADIAN;
  const distance = 1.00014 - 0.01671 * Math.cos((357.529 + 0.98560028 * noon) * RADIAN);
  const sinAltitude = Math.sin(-(REFRACTION + RADIUS_LESS_PARALLAX / distance) * RADIAN);
  const tilt = obliquity(noon) * RADIAN;

  let time = noon + side / 4;
  let cosHourAngle = 0;
  // Three rounds suffice, except on the days when a polar day or night begins.
  for (let round = 0, change = 1; round < 30 && Math.abs(change) > 1e-5; round++) {
    const longitude = sunLongitude(time) * RADIAN;
    const declination = Math.asin(Math.sin(tilt) * Math.sin(longitude));
    const rightAscension = Math.atan2(Math.cos(tilt) * Math.sin(longitude), Math.cos(longitude));
    const turnsBehindMeanSun = (rightAscension / RADIAN - 280.46062 - 0.98564737 * time) / 360;
    const trueNoon = noon + turnsBehindMeanSun - Math.round(turnsBehindMeanSun);
    cosHourAngle =
      (sinAltitude - Math.sin(latitude) * Math.sin(declination)) /
      (Math.cos(latitude) * Math.cos(declination));
    const hourAngle = Math.acos(Math.max(-1, Math.min(1, cosHourAngle)));
    change = trueNoon + (side * hourAngle) / (2 * Math.PI) - time;
    time += change;
  }
  return Math.abs(cosHourAngle) > 1 ? null : toInstant(time);
}

/** Null where the sun stays up, or down, all that day. */
export const sunriseOn = (day: CivilDay, site: Site) => horizonCrossing(day, site, -1);

export const sunsetOn = (day: CivilDay, site: Site) => horizonCrossing(day, site, 1);

/** The instant that names a day's tithi: sunrise or, where there is none, 6:00 by the mean sun. */
export const dawnOn = (day: CivilDay, site: Site, sunrise = sunriseOn(day, site)): number =>
  sunrise ?? toInstant(meanNoon(day, site) - 1 / 4);

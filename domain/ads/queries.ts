import { defineQuery } from '../core/queryShape';
import { ads } from './ad';
import { adReports } from './report';

export const adsInCity = defineQuery(ads, {
  where: [
    ['status', '=='],
    ['city', '=='],
    ['expiresAt', '>'],
  ],
  orderBy: [['expiresAt', 'desc']],
});

export const adsOfUser = defineQuery(ads, {
  where: [['userId', '==']],
  orderBy: [['submittedAt', 'desc']],
});

export const adsWithStatus = defineQuery(ads, {
  where: [['status', '==']],
  orderBy: [['submittedAt', 'asc']],
});

export const adsEndedBy = defineQuery(ads, {
  where: [
    ['status', '=='],
    ['expiresAt', '<='],
  ],
  orderBy: [['expiresAt', 'asc']],
});

export const reportsOfAd = defineQuery(adReports, { where: [['adId', '==']] });

export const oldestReports = defineQuery(adReports, { orderBy: [['createdAt', 'asc']] });

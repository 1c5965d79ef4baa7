import { defineQuery } from '../core/queryShape';
import { photos } from '../places/photo';
import { places } from '../places/place';
import { posts } from '../places/post';
import { trustAdmins } from '../places/trustAdmin';
import { registrations } from './registration';

export const linksOfUser = defineQuery(trustAdmins, { where: [['userId', '==']] });
export const linksOfPlace = defineQuery(trustAdmins, { where: [['placeId', '==']] });
export const allLinks = defineQuery(trustAdmins, {});

export const placesByStatus = defineQuery(places, { where: [['status', '==']] });
export const placesByPincode = defineQuery(places, { where: [['pincode', '==']] });
export const postsOfPlaces = defineQuery(posts, { where: [['placeId', 'in']] });
export const registrationsOfMobile = defineQuery(registrations, { where: [['mobile', '==']] });

// Unlike a devotee's lists, these hold a suspended trust's hidden posts and photos too.

export const ownPosts = defineQuery(posts, {
  where: [['placeId', '==']],
  orderBy: [['publishedAt', 'desc']],
});

export const ownPhotos = defineQuery(photos, {
  where: [['placeId', '==']],
  orderBy: [['createdAt', 'desc']],
});

// Each takes the trust, and then what its rows repeat of it.

export const postsUpToDate = defineQuery(posts, {
  where: [
    ['placeId', '=='],
    ['visible', '=='],
    ['placeName', '=='],
    ['lat', '=='],
    ['lon', '=='],
  ],
});

export const photosUpToDate = defineQuery(photos, {
  where: [
    ['placeId', '=='],
    ['visible', '=='],
  ],
});

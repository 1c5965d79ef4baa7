import account from './account.json';
import admin from './admin.json';
import ads from './ads.json';
import calendar from './calendar.json';
import common from './common.json';
import giving from './giving.json';
import home from './home.json';
import jinvani from './jinvani.json';
import mandir from './mandir.json';
import media from './media.json';
import places from './places.json';
import pledges from './pledges.json';
import profile from './profile.json';

export const hi = {
  account,
  admin,
  ads,
  calendar,
  common,
  giving,
  home,
  jinvani,
  mandir,
  media,
  places,
  pledges,
  profile,
};

import type { LinkingOptions } from '@react-navigation/native';

import { areaScreens, type Routes } from './routes';

const areaPaths = Object.fromEntries(
  Object.entries(areaScreens).map(([name, { screen, options, ...link }]) => [name, link]),
);

export const linking: LinkingOptions<Routes> = {
  prefixes: ['parvadeep://'],
  config: {
    // A screen opened by a link still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'welcome',
      Tabs: {
        screens: {
          Home: '',
          Explore: 'explore',
          Daan: 'daan/:segment?',
          Jinvani: 'jinvani',
          Profile: 'profile',
        },
      },
      ...areaPaths,
    },
  },
};

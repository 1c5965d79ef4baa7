import type { ScreenTable } from '@/navigation/screenTable';

import { BookmarksScreen } from './BookmarksScreen';
import { PaathChoiceScreen } from './PaathChoiceScreen';
import { PaathScreen } from './PaathScreen';
import { ReaderScreen } from './reader/ReaderScreen';
import { SavedTextsScreen } from './SavedTextsScreen';
import { SearchScreen } from './SearchScreen';

export type JinvaniRoutes = {
  /** `verse` counts from 1 through the whole text. With `paath`, the daily paath reads on after it. */
  Reader: { textId: string; verse?: number; paath?: boolean };
  TextSearch: undefined;
  Bookmarks: undefined;
  Paath: undefined;
  PaathChoice: undefined;
  SavedTexts: undefined;
};

export const jinvaniScreens: ScreenTable<JinvaniRoutes> = {
  Reader: {
    path: 'jinvani/text/:textId',
    parse: { verse: Number, paath: (given: string) => given === 'true' },
    screen: () => ReaderScreen,
  },
  TextSearch: { path: 'jinvani/search', screen: () => SearchScreen },
  Bookmarks: { path: 'jinvani/bookmarks', screen: () => BookmarksScreen },
  Paath: { path: 'jinvani/paath', screen: () => PaathScreen },
  PaathChoice: { path: 'jinvani/paath/choose', screen: () => PaathChoiceScreen },
  SavedTexts: { path: 'jinvani/saved', screen: () => SavedTextsScreen },
};

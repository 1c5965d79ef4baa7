import type { ScreenTable } from '@/navigation/screenTable';

import { AdminScreen } from './AdminScreen';
import { CategoriesScreen } from './CategoriesScreen';
import { DetailsScreen } from './DetailsScreen';
import { FacilitiesScreen } from './FacilitiesScreen';
import { PhotosScreen } from './PhotosScreen';
import { PostEditorScreen } from './PostEditorScreen';
import { PostsScreen } from './PostsScreen';

export type AdminRoutes = {
  Admin: { placeId: string };
  AdminDetails: { placeId: string };
  AdminPosts: { placeId: string };
  AdminPost: { placeId: string; postId?: string };
  AdminPhotos: { placeId: string };
  AdminFacilities: { placeId: string };
  AdminCategories: { placeId: string };
};

export const adminScreens: ScreenTable<AdminRoutes> = {
  Admin: { path: 'admin/:placeId', screen: () => AdminScreen },
  AdminDetails: { path: 'admin/:placeId/details', screen: () => DetailsScreen },
  AdminPosts: { path: 'admin/:placeId/posts', screen: () => PostsScreen },
  AdminPost: { path: 'admin/:placeId/post/:postId?', screen: () => PostEditorScreen },
  AdminPhotos: { path: 'admin/:placeId/photos', screen: () => PhotosScreen },
  AdminFacilities: { path: 'admin/:placeId/facilities', screen: () => FacilitiesScreen },
  AdminCategories: { path: 'admin/:placeId/categories', screen: () => CategoriesScreen },
};

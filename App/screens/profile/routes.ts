import type { ScreenTable } from '@/navigation/screenTable';

import { CreditsScreen } from './CreditsScreen';
import { DonorDetailsScreen } from './DonorDetailsScreen';
import { SignInScreen } from './SignInScreen';

export type ProfileRoutes = {
  SignIn: undefined;
  DonorDetails: undefined;
  Credits: undefined;
};

export const profileScreens: ScreenTable<ProfileRoutes> = {
  SignIn: { path: 'sign-in', screen: () => SignInScreen },
  DonorDetails: { path: 'profile/details', screen: () => DonorDetailsScreen },
  Credits: { path: 'credits', screen: () => CreditsScreen },
};

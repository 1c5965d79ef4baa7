import { signInWithCustomToken } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { phone } from '@/config/phone';
import { ExtraTextScale } from '@/hooks/useTextScale';
import { cloud, provideOutside, type Outside } from '@/services/outside';
import { adoptUser } from '@/services/session';
import { loadStoredState } from '@/services/storage/storedState';

import { App } from '../../App';
import { browser } from './browser/device';
import { useTextScaleSwitch } from './browser/look';
import { isWideBrowser, PhoneFrame } from './browser/PhoneFrame';
import { isBrowser, openEmulators } from './emulators';
import { SmsPeek } from './SmsPeek';

const SIGN_IN_TOKEN = 'dev/signInToken';

const outside: Outside = { device: isBrowser ? browser : phone, openCloud: openEmulators };

// Browser tests leave a token here, since the limits on sign-in codes hold in dev too.
const leftToken = isBrowser ? localStorage.getItem(SIGN_IN_TOKEN) : null;

async function signInWith(token: string): Promise<void> {
  provideOutside(outside);
  await loadStoredState();
  const { user } = await signInWithCustomToken(cloud().auth, token);
  await adoptUser(user.uid);
  localStorage.removeItem(SIGN_IN_TOKEN);
}

export function DevApp() {
  const textScale = useTextScaleSwitch();
  const [isWaiting, setIsWaiting] = useState(leftToken !== null);
  useEffect(() => {
    if (leftToken) void signInWith(leftToken).then(() => setIsWaiting(false));
  }, []);

  if (isWaiting) return null;
  const app = (
    <View style={{ flex: 1 }}>
      <ExtraTextScale value={textScale}>
        <App outside={outside} />
      </ExtraTextScale>
      <SmsPeek />
    </View>
  );
  return isWideBrowser ? <PhoneFrame>{app}</PhoneFrame> : app;
}

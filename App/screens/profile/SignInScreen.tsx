import { useState } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { CodeStep } from './CodeStep';
import { MobileStep } from './MobileStep';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [typed, setTyped] = useState('');
  const [sentTo, setSentTo] = useState<string>();

  return sentTo ? (
    <CodeStep
      mobile={sentTo}
      onChangeNumber={() => setSentTo(undefined)}
      onSignedIn={() => navigation.goBack()}
    />
  ) : (
    <MobileStep typed={typed} onType={setTyped} onSent={setSentTo} />
  );
}

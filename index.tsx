import { registerRootComponent } from 'expo';

import { firebaseProject } from '@/config/firebaseProject';
import { phone } from '@/config/phone';
import { openCloud } from '@/services/firebase/cloud';
import { phonePersistence } from '@/services/firebase/phonePersistence';
import type { Outside } from '@/services/outside';

import { App } from './App';

const outside: Outside = {
  device: phone,
  openCloud: () => openCloud(firebaseProject(), phonePersistence()),
};

registerRootComponent(() => <App outside={outside} />);

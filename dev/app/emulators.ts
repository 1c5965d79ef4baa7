import Constants from 'expo-constants';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';

import { REGION } from '@domain/core/calls';

import { openCloud, type Cloud } from '@/services/firebase/cloud';
import { phonePersistence } from '@/services/firebase/phonePersistence';

import { BASE_PORTS, portsAt, PROJECT_ID } from '../ports';

const HOST = '127.0.0.1';
export const isBrowser = Platform.OS === 'web';

// The emulators are shifted by as much as the server that this bundle came from.
const appPort = isBrowser ? location.port : Constants.expoConfig?.hostUri?.split(':')[1];
const ports = portsAt(Number(appPort ?? BASE_PORTS.app) - BASE_PORTS.app);

export const functionsAddress = `http://${HOST}:${ports.functions}/${PROJECT_ID}/${REGION}`;

export function openEmulators(): Cloud {
  const cloud = openCloud(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    isBrowser ? browserLocalPersistence : phonePersistence(),
  );
  connectAuthEmulator(cloud.auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(cloud.firestore, HOST, ports.firestore);
  connectFunctionsEmulator(cloud.functions, HOST, ports.functions);
  const liveFirestore = () =>
    initializeFirestore(cloud.auth.app, { host: `${HOST}:${ports.firestore}`, ssl: false });
  return { ...cloud, liveFirestore, functionsAddress };
}

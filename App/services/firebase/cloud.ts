import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  getFirestore as getLiveFirestore,
  type Firestore as LiveFirestore,
} from 'firebase/firestore';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import { REGION } from '@domain/core/calls';

export interface FirebaseProject {
  projectId: string;
  apiKey: string;
}

export interface Cloud {
  auth: Auth;
  /** Plain requests, which never answer from a cache or hold a write back for later. */
  firestore: Firestore;
  /** The streaming SDK is several times the size, so it is opened only by a listener. */
  liveFirestore(): LiveFirestore;
  functions: Functions;
  /** Where the plain HTTP functions are, with no slash at the end. */
  functionsAddress: string;
}

export function openCloud(project: FirebaseProject, persistence: Persistence): Cloud {
  const app = initializeApp(project);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    liveFirestore: () => getLiveFirestore(app),
    functions: getFunctions(app, REGION),
    functionsAddress: `https://${REGION}-${project.projectId}.cloudfunctions.net`,
  };
}

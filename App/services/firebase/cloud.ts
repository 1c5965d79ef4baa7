import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { REGION } from '@domain/core/calls';

export interface FirebaseProject {
  projectId: string;
  apiKey: string;
}

export interface Cloud {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** Where the plain HTTP functions are, with no slash at the end. */
  functionsAddress: string;
}

export function openCloud(project: FirebaseProject, persistence: Persistence): Cloud {
  const app = initializeApp(project);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, REGION),
    functionsAddress: `https://${REGION}-${project.projectId}.cloudfunctions.net`,
  };
}

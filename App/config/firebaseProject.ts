import { Refusal } from '@domain/core/refusal';

import type { FirebaseProject } from '@/services/firebase/cloud';

/** Expo writes these settings into the bundle when it is built. */
export function firebaseProject(): FirebaseProject {
  const projectId = process.env.EXPO_PUBLIC_PROJECT_ID;
  const apiKey = process.env.EXPO_PUBLIC_WEB_API_KEY;
  if (!projectId || !apiKey) throw new Refusal('unimplemented', 'common:error.notSetUp');
  return { projectId, apiKey };
}

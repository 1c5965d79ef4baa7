import { OperatorError } from './operatorError';
import { runInThisProcess } from './program';

void runInThisProcess(async (projectId) => {
  if (!projectId) throw new OperatorError('Name the Firebase project with --project.');
  // Without this, Google's library would use whatever credentials the machine happens to have.
  if (!process.env.GOOGLE_APPLICATION_CREDENTIALS) {
    throw new OperatorError('Set GOOGLE_APPLICATION_CREDENTIALS to your own credentials file.');
  }
  const { initializeApp } = await import('firebase-admin/app');
  const { productionContext } = await import('../functions/src/production');
  return productionContext(initializeApp({ projectId }));
});

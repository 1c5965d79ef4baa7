import { currentStack } from '../../dev/stack';

export async function emptyDatabase(projectId: string): Promise<void> {
  const project = `${currentStack().env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  await fetch(`http://${project}/databases/(default)/documents`, { method: 'DELETE' });
}

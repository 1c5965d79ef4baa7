import { cloud } from './outside';
import { adoptUser } from './session';

export async function signOut(): Promise<void> {
  await cloud().auth.signOut();
  await adoptUser(null);
}

import type { DevContext } from '../context';

export async function seedPledges(_context: DevContext): Promise<void> {}

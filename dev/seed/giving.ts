import type { DevContext } from '../context';

export async function seedGiving(_context: DevContext): Promise<void> {}

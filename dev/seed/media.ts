import type { DevContext } from '../context';

export async function seedMedia(_context: DevContext): Promise<void> {}

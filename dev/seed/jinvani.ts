import type { DevContext } from '../context';

export async function seedJinvani(_context: DevContext): Promise<void> {}

import type { DevContext } from '../context';

export async function seedAds(_context: DevContext): Promise<void> {}

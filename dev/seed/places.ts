import type { DevContext } from '../context';

export async function seedPlaces(_context: DevContext): Promise<void> {}

import type { DevContext } from '../context';

export async function seedCalendar(_context: DevContext): Promise<void> {}

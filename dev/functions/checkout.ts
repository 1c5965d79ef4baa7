import type { Feature } from '../../functions/src/core/feature';
import type { DevContext } from '../context';

export const checkoutFeature = (_context: DevContext): Feature => ({});

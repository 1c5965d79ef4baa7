import { createContext, use } from 'react';

import { schemes, type Colors, type Scheme } from './colors';

/** Follows the system. A part with a ground of its own, such as the night reader, provides it again. */
export const SchemeContext = createContext<Scheme>('light');

export const useColors = (): Colors => schemes[use(SchemeContext)];

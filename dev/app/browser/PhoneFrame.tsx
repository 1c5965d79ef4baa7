import type { CSSProperties, ReactNode } from 'react';
import { create } from 'zustand';

import { schemes } from '@/theme/colors';

export const isWideBrowser = globalThis.innerWidth >= 760;

export const usePretendLocation = create(() => ({ isInJaipur: isWideBrowser }));

const { heroFrom, heroTo, onHero } = schemes.dark;

const styles = {
  desk: {
    display: 'flex',
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: 24,
    color: onHero,
    font: '15px/1.5 system-ui, sans-serif',
    background: `linear-gradient(135deg, ${heroFrom}, ${heroTo})`,
  },
  side: { flex: 1, maxWidth: 300 },
  phone: { display: 'flex', width: 400, height: '100%', overflow: 'hidden' },
} satisfies Record<string, CSSProperties>;

/** Shows the app at a phone's width, beside what a newcomer needs in order to try it. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  const { isInJaipur } = usePretendLocation();
  return (
    <div style={styles.desk}>
      <div style={styles.side} />
      <div style={styles.phone}>{children}</div>
      <aside style={styles.side}>
        <h2>Development build</h2>
        <p>The trusts are fictional, and no money moves.</p>
        <label>
          <input
            type="checkbox"
            checked={isInJaipur}
            onChange={({ target }) => usePretendLocation.setState({ isInJaipur: target.checked })}
          />{' '}
          My location is Jaipur
        </label>
      </aside>
    </div>
  );
}

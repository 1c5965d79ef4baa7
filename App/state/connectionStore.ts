import { create } from 'zustand';

interface Connection {
  hasNetwork: boolean;
  /** A phone with one bar is often connected to a network that carries nothing. */
  serverAnswers: boolean;
}

export const useConnection = create<Connection>(() => ({ hasNetwork: true, serverAnswers: true }));

export const isOnline = ({ hasNetwork, serverAnswers }: Connection): boolean =>
  hasNetwork && serverAnswers;

export const useIsOnline = (): boolean => useConnection(isOnline);

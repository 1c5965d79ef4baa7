import { create } from 'zustand';

export const useFlash = create<{ message: { text: string } | null }>(() => ({ message: null }));

/** Confirms a finished action for a few seconds. A failure belongs beside its cause instead. */
export const flash = (text: string): void => useFlash.setState({ message: { text } });

import { create } from 'zustand';

import { useSettings } from '@/state/settingsStore';

/** A browser has no system font scale to follow, so this stands in for it. */
export const useTextScaleSwitch = create(() =>
  Number(globalThis.localStorage?.getItem('dev/textScale') ?? 1),
);

// Lets a test see one screen in every language and size without opening it twelve times.
globalThis.document?.addEventListener('dev/look', (event) => {
  if (!(event instanceof CustomEvent)) return;
  useSettings.setState({ language: event.detail.language });
  useTextScaleSwitch.setState(event.detail.textScale, true);
});

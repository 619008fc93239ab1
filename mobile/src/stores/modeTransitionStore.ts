import { create } from 'zustand';
import type { AppMode } from './preferencesStore';

/** targetMode is set for as long as ModeTransition covers the screen. */
export const useModeTransitionStore = create<{ targetMode?: AppMode }>(() => ({}));

export function setTargetMode(targetMode: AppMode | undefined): void {
  useModeTransitionStore.setState({ targetMode });
}

import { useIsShortWindow } from './useIsShortWindow';

export function usePhotoPagerHeight(): number {
  return useIsShortWindow() ? 280 : 340;
}

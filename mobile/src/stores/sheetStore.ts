import { create } from 'zustand';

/** openSheetIds is in stacking order, so its last element is the top sheet. */
const useSheetStore = create<{ openSheetIds: string[] }>(() => ({ openSheetIds: [] }));

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(sheetId: string): () => void {
  useSheetStore.setState(({ openSheetIds }) => ({ openSheetIds: [...openSheetIds, sheetId] }));

  return () => {
    useSheetStore.setState(({ openSheetIds }) => ({
      openSheetIds: openSheetIds.filter((id) => id !== sheetId),
    }));
  };
}

/** Whether the top sheet is one other than ownSheetId. */
export function useIsCoveredBySheet(ownSheetId: string | undefined): boolean {
  return useSheetStore(
    ({ openSheetIds }) => openSheetIds.length > 0 && openSheetIds.at(-1) !== ownSheetId
  );
}

import { useState } from 'react';

interface MutationSheet<Mutation> {
  open(): void;
  close(): void;
  /** For ConfirmationSheet. */
  props: { isOpen: boolean; onClose(): void; mutation: Mutation };
}

/** The state of a sheet that confirms `mutation`. Opening it clears the previous outcome. */
export function useMutationSheet<Mutation extends { reset(): void }>(
  mutation: Mutation
): MutationSheet<Mutation> {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function openSheet(): void {
    mutation.reset();
    setIsOpen(true);
  }

  return { open: openSheet, close: closeSheet, props: { isOpen, onClose: closeSheet, mutation } };
}

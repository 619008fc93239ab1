import { useState, type ReactElement } from 'react';
import { signOut } from '../../api/signOut';
import { useDevice } from '../../lib/device';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { MenuRow } from '../common/Menu';

export function SignOutRow(): ReactElement {
  const { tokenStorage } = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleConfirm(): void {
    setIsSheetOpen(false);
    void signOut(tokenStorage);
  }

  return (
    <>
      <MenuRow icon="log-out-outline" title="Sign out" onPress={() => setIsSheetOpen(true)} />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sign out of Zaure?"
        message="Your bookings and saved places stay in your account. This phone will stop getting your notifications, and unsent messages will be lost."
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        onConfirm={handleConfirm}
      />
    </>
  );
}

import { formatPhoneNumber } from '@zaure/domain/identifiers';
import { openURL } from 'expo-linking';
import { showToast } from './toasts';

export function composeEmail(address: string): void {
  // A valid address can contain "?" and "&", which would add headers to a mailto URL.
  const encodedAddress = address.split('@').map(encodeURIComponent).join('@');
  openURL(`mailto:${encodedAddress}`).catch(() =>
    showToast('info', 'Copy the address and paste it in your email app.')
  );
}

/** phoneNumber is in E.164 format. */
export function dialPhoneNumber(phoneNumber: string): void {
  openURL(`tel:${phoneNumber}`).catch(() =>
    showToast('info', `Dial ${formatPhoneNumber(phoneNumber)} on a phone.`)
  );
}

import { formatNaira } from '@zaure/domain/money';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { showToast } from '../../lib/toasts';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CopyButton } from '../common/CopyButton';
import { PillButton } from '../common/PillButton';
import { WaitingStatus } from './WaitingStatus';

function dialCode(code: string): void {
  // An unescaped "#" would start the URL's fragment. iOS can refuse any number that contains one.
  openURL(`tel:${encodeURIComponent(code)}`).catch(() =>
    showToast('info', 'Copy the code and dial it in your Phone app.')
  );
}

export function UssdDetails({
  code,
  amountKobo,
}: {
  code: string;
  amountKobo: number;
}): ReactElement {
  return (
    <>
      <AppText color="textMuted">
        To pay {formatNaira(amountKobo)}, dial this code from the number linked to your bank
        account.
      </AppText>
      <Card className="flex-row items-center py-3 pl-4 pr-2">
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
          {code}
        </AppText>
        <CopyButton name="code" text={code} />
      </Card>
      <PillButton icon="call" label="Dial the code" onPress={() => dialCode(code)} />
      <WaitingStatus title="Waiting for your payment" />
    </>
  );
}

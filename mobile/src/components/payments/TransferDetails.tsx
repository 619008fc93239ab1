import { formatNaira } from '@zaure/domain/money';
import type { BankTransferInstructions } from '@zaure/domain/payments';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { CopyButton } from '../common/CopyButton';
import { Menu } from '../common/Menu';
import { WaitingStatus } from './WaitingStatus';

interface DetailRowProps {
  label: string;
  value: string;
  /** The value as a bank's app expects it to be pasted. */
  clipboardText?: string;
}

function DetailRow({ label, value, clipboardText }: DetailRowProps): ReactElement {
  return (
    <View className="-mr-2 flex-row items-center py-2.5">
      <View accessible className="flex-1">
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant={clipboardText ? 'heading' : 'body'} weight="extrabold">
          {value}
        </AppText>
      </View>
      {clipboardText && <CopyButton name={label.toLowerCase()} text={clipboardText} />}
    </View>
  );
}

interface TransferDetailsProps {
  instructions: BankTransferInstructions;
  amountKobo: number;
}

export function TransferDetails({ instructions, amountKobo }: TransferDetailsProps): ReactElement {
  const { bankName, accountNumber, accountName } = instructions;
  const amountText = formatNaira(amountKobo);

  return (
    <>
      <AppText color="textMuted">
        Send the exact amount in one transfer. This account is for this booking only.
      </AppText>
      <Menu>
        <DetailRow
          label="Amount"
          value={amountText}
          clipboardText={amountText.replace(/[₦,]/g, '')}
        />
        <DetailRow label="Account number" value={accountNumber} clipboardText={accountNumber} />
        <DetailRow label="Bank" value={bankName} />
        <DetailRow label="Account name" value={accountName} />
      </Menu>
      <WaitingStatus title="Waiting for your transfer" />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import {
  listReceiptAmounts,
  listReceiptDetails,
  RECEIPT_FOOTNOTE,
  RECEIPT_WARNINGS,
  type Receipt,
} from '@zaure/domain/receipts';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShareFileMutation } from '../../api/files';
import { getReceiptPdfFile } from '../../api/transactions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconCircle } from '../common/IconCircle';
import { Menu, MenuRow } from '../common/Menu';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { SubmitButton } from '../common/SubmitButton';
import { ValueRow } from '../common/ValueRow';
import { AmountHeadline } from './AmountHeadline';

export function ReceiptDetails({ receipt }: { receipt: Receipt }): ReactElement {
  const navigation = useNavigation();
  const shareMutation = useShareFileMutation();
  const { bookingId } = receipt;
  const warning = RECEIPT_WARNINGS[receipt.bookingStatus];

  const shareButton = (
    <SubmitButton
      icon="share-outline"
      label="Share PDF"
      offlineAction="share this receipt"
      isLoading={shareMutation.isPending}
      onPress={() => shareMutation.mutate(getReceiptPdfFile(receipt))}
    />
  );

  return (
    <ScrollBody footer={shareButton}>
      <AmountHeadline amountKobo={receipt.totalKobo} caption={`Reference ${receipt.reference}`}>
        <IconCircle icon="receipt-outline" tone={warning ? 'neutral' : 'success'} />
      </AmountHeadline>
      {warning && <Notice tone="warning" message={warning} />}
      <Card className="gap-2.5 p-4">
        {listReceiptDetails(receipt).map(({ label, value }) => (
          <View key={label} accessible className="flex-row gap-4">
            <AppText variant="small" color="textMuted">
              {label}
            </AppText>
            <AppText variant="small" weight="bold" className="flex-1 text-right">
              {value}
            </AppText>
          </View>
        ))}
      </Card>
      <Card className="gap-2 p-4">
        {listReceiptAmounts(receipt).map((line, index) => (
          <Fragment key={index}>
            {line.isTotal && <Divider />}
            <ValueRow {...line} />
          </Fragment>
        ))}
      </Card>
      {!warning && <Notice tone="success" message={RECEIPT_FOOTNOTE} />}
      <Menu>
        <MenuRow
          icon="calendar-outline"
          title="View booking"
          onPress={() => navigation.navigate('Booking', { bookingId }, { pop: true })}
        />
      </Menu>
    </ScrollBody>
  );
}

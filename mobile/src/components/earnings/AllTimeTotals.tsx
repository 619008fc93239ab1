import { sumEarnings, type Earnings } from '@zaure/domain/earnings';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';

function TotalTile({ label, amountKobo }: { label: string; amountKobo: number }): ReactElement {
  return (
    <View accessible className="min-w-[45%] grow rounded-card bg-surfaceSubtle px-3.5 py-2.5">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText weight="extrabold">{formatNaira(amountKobo)}</AppText>
    </View>
  );
}

export function AllTimeTotals({ earnings }: { earnings: Earnings }): ReactElement {
  const { paidKobo, totalKobo } = sumEarnings(earnings.months);

  return (
    <View className="flex-row flex-wrap gap-3">
      <TotalTile label="Paid, all time" amountKobo={paidKobo} />
      <TotalTile label="Still to come" amountKobo={totalKobo - paidKobo} />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import {
  getChartEndMonth,
  getMonth,
  getMonthlyEarnings,
  listChartMonths,
  type CalendarMonth,
  type Earnings,
} from '@zaure/domain/earnings';
import type { ReactElement } from 'react';
import { invalidatePayouts } from '../../api/payouts';
import { getToday } from '../../lib/clock';
import { EmptyView } from '../common/EmptyView';
import { ScrollBody } from '../common/ScrollBody';
import { Section } from '../common/Section';
import { AllTimeTotals } from './AllTimeTotals';
import { EarningsChart } from './EarningsChart';
import { MonthSummary } from './MonthSummary';
import { PayoutAccountCard } from './PayoutAccountCard';
import { PayoutList } from './PayoutList';

interface EarningsOverviewProps {
  earnings: Earnings;
  month: CalendarMonth;
  onMonthChange(month: CalendarMonth): void;
}

export function EarningsOverview({
  earnings,
  month,
  onMonthChange,
}: EarningsOverviewProps): ReactElement {
  const navigation = useNavigation();

  if (earnings.months.length === 0) {
    return (
      <ScrollBody onRefresh={invalidatePayouts}>
        <PayoutAccountCard />
        <EmptyView
          icon="wallet"
          title="No earnings yet"
          message="You get your whole price for each booking, a day after check-in."
          action={{
            label: 'See your listings',
            onPress: () => navigation.navigate('Tabs', { screen: 'OwnerListings' }, { pop: true }),
          }}
        />
      </ScrollBody>
    );
  }

  const currentMonth = getMonth(getToday());
  const chartMonths = listChartMonths(month, getChartEndMonth(earnings, currentMonth));
  return (
    <ScrollBody onRefresh={invalidatePayouts}>
      <MonthSummary
        earnings={getMonthlyEarnings(earnings, month)}
        knownMonths={[currentMonth, ...earnings.months.map((entry) => entry.month)]}
        onMonthChange={onMonthChange}
      />
      <EarningsChart
        months={chartMonths.map((chartMonth) => getMonthlyEarnings(earnings, chartMonth))}
        selectedMonth={month}
        onSelect={onMonthChange}
      />
      <AllTimeTotals earnings={earnings} />
      <PayoutAccountCard />
      <Section title="Payouts">
        <PayoutList month={month} />
      </Section>
    </ScrollBody>
  );
}

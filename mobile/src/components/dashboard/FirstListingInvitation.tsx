import { useNavigation } from '@react-navigation/native';
import { SERVICE_FEE_PERCENT } from '@zaure/domain/pricing';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { IconCircle, type IconCircleProps } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { ScreenStatusBar } from '../common/ScreenStatusBar';
import { Skyline } from '../common/Skyline';
import { SubmitButton } from '../common/SubmitButton';
import { RentalDemandCard } from '../rentalRequests/RentalDemandCard';
import { EarningsEstimator } from './EarningsEstimator';

const BENEFITS: (IconCircleProps & { title: string; subtitle: string })[] = [
  {
    icon: 'wallet-outline',
    tone: 'success',
    title: 'You keep your whole price',
    subtitle: `Listing is free. Tenants pay the ${SERVICE_FEE_PERCENT}% fee.`,
  },
  {
    icon: 'shield-checkmark-outline',
    tone: 'brand',
    title: 'Tenants pay before they arrive',
    subtitle: 'It goes to your bank a day after check-in.',
  },
  {
    icon: 'calendar-outline',
    tone: 'warning',
    title: 'You stay in charge',
    subtitle: 'Set your price and block any day.',
  },
];

/** The Dashboard of a user who has no listing. */
export function FirstListingInvitation(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <>
      <ScreenStatusBar backdrop="gradient" />
      <ScrollView bounces={false}>
        <BrandGradient
          style={{ paddingTop: insets.top + 32 }}
          className="gap-1 overflow-hidden rounded-b-hero px-6 pb-28">
          <Skyline />
          <AppText role="heading" variant="display" color="navy">
            Earn from your place
          </AppText>
          <AppText weight="semibold" color="navy">
            List a short-let, an apartment or a hotel in about five minutes.
          </AppText>
        </BrandGradient>
        <View className="-mt-12 gap-5 px-6 pb-6">
          <EarningsEstimator />
          {BENEFITS.map(({ icon, tone, ...rowProps }) => (
            <ListRow key={icon} {...rowProps} leading={<IconCircle icon={icon} tone={tone} />} />
          ))}
          <RentalDemandCard />
        </View>
      </ScrollView>
      {/* Keeps scrolled content from showing behind the status bar. */}
      <BrandGradient style={{ height: insets.top }} className="absolute inset-x-0 top-0" />
      <SubmitButton
        label="List your place"
        offlineAction="list your place"
        className="border-t border-border bg-surface px-6 py-3"
        onPress={() => navigation.navigate('ListingEditor', {})}
      />
    </>
  );
}

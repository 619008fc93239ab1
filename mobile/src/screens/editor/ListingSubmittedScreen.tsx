import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePayoutAccountQuery } from '../../api/payoutAccount';
import { AppText } from '../../components/common/AppText';
import { IconIllustration } from '../../components/common/IconIllustration';
import { Menu, MenuRow } from '../../components/common/Menu';
import { PillButton } from '../../components/common/PillButton';
import { PopInView } from '../../components/common/PopInView';
import { ScrollBody } from '../../components/common/ScrollBody';
import { Section } from '../../components/common/Section';
import { StackHeader } from '../../components/common/StackHeader';
import { UploadsNotice } from '../../components/ownerListings/UploadsNotice';

export function ListingSubmittedScreen({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement {
  const navigation = useNavigation();
  const needsPayoutAccount = usePayoutAccountQuery().data?.account === null;

  return (
    <>
      <StackHeader title="Listing submitted" />
      <ScrollBody footer={<PillButton label="Done" onPress={navigation.goBack} />}>
        <View className="items-center gap-2 py-4">
          <PopInView>
            <IconIllustration icon="shield-checkmark" />
          </PopInView>
          <AppText role="heading" variant="title" className="pt-3 text-center">
            Sent for verification
          </AppText>
          <AppText color="textMuted" className="text-center">
            We check the photos, address and price, then notify you. Once it is verified, tenants
            can find and book it.
          </AppText>
        </View>
        <UploadsNotice listingId={route.params.listingId} />
        <Section title="While you wait">
          <Menu>
            {needsPayoutAccount && (
              <MenuRow
                icon="wallet-outline"
                title="Add your bank account"
                subtitle="Where we send your payouts"
                onPress={() => navigation.navigate('PayoutAccount')}
              />
            )}
            <MenuRow
              icon="calendar-outline"
              title="Set your calendar"
              subtitle="Block the days that are not free"
              onPress={() => navigation.navigate('Availability', route.params)}
            />
            <MenuRow
              icon="add-circle-outline"
              title="List another place"
              subtitle="Start afresh, or copy this one"
              onPress={() => navigation.dispatch(StackActions.replace('ListingEditor', {}))}
            />
          </Menu>
        </Section>
      </ScrollBody>
    </>
  );
}

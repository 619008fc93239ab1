import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconIllustration } from '../../components/common/IconIllustration';
import { Menu, MenuRow } from '../../components/common/Menu';
import { PillButton } from '../../components/common/PillButton';
import { ScrollBody } from '../../components/common/ScrollBody';
import { Section } from '../../components/common/Section';
import { StackHeader } from '../../components/common/StackHeader';

export function ListingSubmittedScreen({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <StackHeader title="Listing submitted" />
      <ScrollBody footer={<PillButton label="Done" onPress={navigation.goBack} />}>
        <View className="items-center gap-2 py-4">
          <IconIllustration icon="shield-checkmark" />
          <AppText role="heading" variant="title" className="pt-3 text-center">
            Sent for verification
          </AppText>
          <AppText color="textMuted" className="text-center">
            We check the photos, address and price, then notify you. Once it is verified, tenants
            can find and book it.
          </AppText>
        </View>
        <Section title="While you wait">
          <Menu>
            <MenuRow
              icon="calendar-outline"
              title="Set your calendar"
              subtitle="Block the days that are not free"
              onPress={() => navigation.navigate('Availability', route.params)}
            />
            <MenuRow
              icon="wallet-outline"
              title="Check your bank account"
              subtitle="Where we send your payouts"
              onPress={() => navigation.navigate('PayoutAccount')}
            />
          </Menu>
        </Section>
      </ScrollBody>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { User } from '@zaure/domain/accounts';
import { formatPhoneNumber } from '@zaure/domain/identifiers';
import type { ReactElement } from 'react';
import { formatEmail } from '../../lib/emailFormat';
import { AppText } from '../common/AppText';
import { Menu, MenuRow } from '../common/Menu';
import { Section } from '../common/Section';

export function CredentialsMenu({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();

  return (
    <Section title="Sign-in details">
      <Menu>
        <MenuRow
          icon="mail-outline"
          title="Email"
          subtitle={user.email ? formatEmail(user.email) : 'Not added'}
          onPress={() => navigation.navigate('ContactForm', { kind: 'email' })}
        />
        <MenuRow
          icon="call-outline"
          title="Phone number"
          subtitle={user.phone ? formatPhoneNumber(user.phone) : 'Not added'}
          onPress={() => navigation.navigate('ContactForm', { kind: 'phone' })}
        />
        <MenuRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate('PasswordForm')}
        />
      </Menu>
      <AppText variant="small" color="textMuted">
        Owners and tenants never see your email or phone number.
      </AppText>
    </Section>
  );
}

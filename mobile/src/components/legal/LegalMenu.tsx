import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Menu, MenuRow } from '../common/Menu';

export function LegalMenu(): ReactElement {
  const navigation = useNavigation();

  return (
    <Menu>
      <MenuRow
        icon="document-text-outline"
        title="Terms of use"
        onPress={() => navigation.navigate('Terms')}
      />
      <MenuRow
        icon="lock-closed-outline"
        title="Privacy notice"
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
      <MenuRow
        icon="code-slash-outline"
        title="Open-source licences"
        onPress={() => navigation.navigate('Licenses')}
      />
    </Menu>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Menu, MenuRow } from '../common/Menu';
import { DataExportRow } from './DataExportRow';

export function PrivacyMenu(): ReactElement {
  const navigation = useNavigation();

  return (
    <Menu>
      <MenuRow
        icon="ban-outline"
        title="Blocked people"
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <DataExportRow />
      <MenuRow
        icon="trash-outline"
        title="Delete my data"
        onPress={() => navigation.navigate('DataDeletion')}
      />
    </Menu>
  );
}

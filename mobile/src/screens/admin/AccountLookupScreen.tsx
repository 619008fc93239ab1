import { useState, type ReactElement } from 'react';
import { LookupResults } from '../../components/admin/LookupResults';
import { OperationsMenu } from '../../components/admin/OperationsMenu';
import { Icon } from '../../components/common/Icon';
import { TabHeader } from '../../components/common/TabHeader';
import { TextField } from '../../components/common/TextField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export function AccountLookupScreen(): ReactElement {
  const [text, setText] = useState('');
  const queryText = useDebouncedValue(text.trim());

  return (
    <>
      <TabHeader title="Accounts" overline="People, bookings and money" />
      <TextField
        label="Find a person or a booking"
        placeholder="Name, email, phone or ref."
        leading={<Icon name="search" size={20} color="brand" />}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onClear={() => setText('')}
        className="px-6 py-2"
      />
      {queryText === '' ? <OperationsMenu /> : <LookupResults queryText={queryText} />}
    </>
  );
}

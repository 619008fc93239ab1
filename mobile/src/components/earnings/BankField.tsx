import { filterBanks } from '@zaure/domain/bankSearch';
import type { Bank } from '@zaure/domain/payouts';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Menu, MenuRow } from '../common/Menu';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface BankSearchProps {
  banks: Bank[];
  bankCode: string;
  onChange(bankCode: string): void;
}

function BankSearch({ banks, bankCode, onChange }: BankSearchProps): ReactElement {
  const [query, setQuery] = useState('');
  const matchingBanks = filterBanks(banks, query);

  return (
    <>
      <TextField
        label="Search banks"
        leading={<Icon name="search-outline" size={20} color="brand" />}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setQuery}
      />
      {matchingBanks.length === 0 ? (
        <AppText color="textMuted">No bank has that name. Check the spelling.</AppText>
      ) : (
        <Menu>
          {matchingBanks.map(({ code, name }) => (
            <MenuRow
              key={code}
              icon="business-outline"
              title={name}
              trailing={code === bankCode && <Icon name="checkmark-circle" color="brand" />}
              onPress={() => onChange(code)}
            />
          ))}
        </Menu>
      )}
    </>
  );
}

export function BankField({
  banks,
  bankCode,
  error,
  onChange,
}: BankSearchProps & { error?: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectBank(code: string): void {
    Keyboard.dismiss();
    setIsSheetOpen(false);
    onChange(code);
  }

  return (
    <>
      <SelectField
        label="Bank"
        icon="business-outline"
        placeholder="Choose your bank"
        valueText={banks.find((bank) => bank.code === bankCode)?.name}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isFullHeight
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Choose your bank">
        <BankSearch banks={banks} bankCode={bankCode} onChange={selectBank} />
      </Sheet>
    </>
  );
}

import { formatMonth, type CalendarMonth } from '@zaure/domain/earnings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getEarningsCsvFile } from '../../api/earnings';
import { useShareFileMutation } from '../../api/files';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { TextButton } from '../common/TextButton';

export function EarningsExportButton({ month }: { month: CalendarMonth }): ReactElement {
  const shareMutation = useShareFileMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const closeSheet = (): void => setIsSheetOpen(false);

  const year = formatMonth(month, 'YYYY');
  const options = [
    { title: formatMonth(month), period: month },
    { title: `All of ${year}`, period: year },
    { title: 'Everything', period: undefined },
  ];
  const csvFile = getEarningsCsvFile(options[selectedIndex]?.period);

  return (
    <>
      <TextButton label="Export" color="navy" onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title="Export earnings">
        <AppText color="textMuted">
          A spreadsheet with one row for each booking. It opens in Excel and Google Sheets.
        </AppText>
        <View role="radiogroup" aria-label="Period to export" className="gap-2">
          {options.map(({ title }, index) => (
            <OptionRow
              key={title}
              title={title}
              isSelected={index === selectedIndex}
              onSelect={() => setSelectedIndex(index)}
            />
          ))}
        </View>
        <SubmitButton
          icon="share-outline"
          label="Share CSV"
          offlineAction="export"
          className="pt-2"
          isLoading={shareMutation.isPending}
          onPress={() => shareMutation.mutate(csvFile, { onSuccess: closeSheet })}
        />
      </Sheet>
    </>
  );
}

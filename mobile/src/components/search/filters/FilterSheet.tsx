import type { SearchCount } from '@zaure/domain/search';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSearchCountQuery } from '../../../api/search';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { updateActiveSearch, useActiveSearch } from '../../../stores/searchStore';
import { PillButton } from '../../common/PillButton';
import { Sheet } from '../../common/Sheet';
import { TextButton } from '../../common/TextButton';
import { formatResultCount } from '../searchLabels';
import { toFilterValues, toListingFilters, type FilterFieldProps } from './filterForm';

function getApplyLabel(count: SearchCount | undefined): string {
  if (!count) return 'Show places';
  return count.totalCount === 0 ? 'No places match yet' : `Show ${formatResultCount(count)}`;
}

function ApplyButton({ control, onPress }: FilterFieldProps & { onPress(): void }): ReactElement {
  const filters = useDebouncedValue(useWatch({ control, compute: toListingFilters }));
  const countQuery = useSearchCountQuery({ ...useActiveSearch(), filters });
  const count = countQuery.isEnabled && !countQuery.isPaused ? countQuery.data : undefined;

  return <PillButton label={getApplyLabel(count)} onPress={onPress} />;
}

interface FilterSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  Fields: ComponentType<FilterFieldProps>;
  /** For the sheet with every filter, which also offers to reset them. */
  isFullHeight?: boolean;
}

/** Edits a copy of the active search's filters, with a live count, and applies it on submit. */
export function FilterSheet({ Fields, ...sheetProps }: FilterSheetProps): ReactElement {
  const { isOpen, isFullHeight, onClose } = sheetProps;
  const { filters } = useActiveSearch();
  const { control, reset, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: toFilterValues(filters),
  });

  useEffect(() => {
    if (isOpen) reset(toFilterValues(filters));
  }, [isOpen, filters, reset]);

  const submitFilters = handleSubmit((values) => {
    Keyboard.dismiss();
    onClose();
    updateActiveSearch({ filters: toListingFilters(values) });
  });
  const applyButton = <ApplyButton control={control} onPress={submitFilters} />;

  return (
    <Sheet
      {...sheetProps}
      headerAction={
        isFullHeight && <TextButton label="Reset" onPress={() => reset(toFilterValues({}))} />
      }
      footer={isFullHeight && applyButton}>
      <Fields control={control} />
      {!isFullHeight && applyButton}
    </Sheet>
  );
}

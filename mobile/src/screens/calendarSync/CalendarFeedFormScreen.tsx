import { yupResolver } from '@hookform/resolvers/yup';
import type { StaticScreenProps } from '@react-navigation/native';
import { calendarFeedInputSchema, MAX_FEED_NAME_LENGTH } from '@zaure/domain/calendarSync';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useAddFeedMutation } from '../../api/calendarSync';
import { NEXT_KEY_PROPS } from '../../components/accounts/credentialInputProps';
import {
  CALENDAR_SOURCES,
  type CalendarSource,
} from '../../components/calendarSync/calendarSources';
import { formatBlockedNights } from '../../components/calendarSync/feedLabels';
import { Chip } from '../../components/common/Chip';
import { FormScreenLayout } from '../../components/common/FormScreenLayout';
import { FormTextField } from '../../components/common/FormTextField';
import { Icon } from '../../components/common/Icon';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import { useFormCompletion } from '../../hooks/useFormCompletion';
import { createSubmitHandler } from '../../lib/forms';

export function CalendarFeedFormScreen({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement {
  const addMutation = useAddFeedMutation(route.params.listingId);
  const completeForm = useFormCompletion();
  const [selectedSource, setSelectedSource] = useState<CalendarSource>();
  const form = useForm({
    resolver: yupResolver(calendarFeedInputSchema),
    defaultValues: { url: '', name: '' },
  });

  const handleSubmit = createSubmitHandler(form, async (input) => {
    const feed = await addMutation.mutateAsync(input);
    completeForm(`Calendar added. ${formatBlockedNights(feed)}.`);
  });

  function selectSource(source: CalendarSource): void {
    const name = form.getValues('name');
    const hasTypedName = name !== '' && name !== selectedSource?.feedName;
    if (!hasTypedName) form.setValue('name', source.feedName);
    setSelectedSource(source);
  }

  return (
    <FormScreenLayout
      title="Add a calendar"
      control={form.control}
      submitLabel="Add and sync"
      offlineAction="add a calendar"
      onSubmit={handleSubmit}>
      <Section title="Where is it from?">
        <View className="flex-row flex-wrap gap-2">
          {CALENDAR_SOURCES.map((source) => (
            <Chip
              key={source.label}
              label={source.label}
              isSelected={source === selectedSource}
              onPress={() => selectSource(source)}
            />
          ))}
        </View>
        <Notice
          message={selectedSource?.instructions ?? 'Choose one to see where to find its link.'}
        />
      </Section>
      <FormTextField
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="url"
        label="Calendar link"
        placeholder="https://"
        hint="We keep only its dates, never names or notes."
        leading={<Icon name="link-outline" size={20} color="textMuted" />}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Name (optional)"
        hint="Only you see this name."
        maxLength={MAX_FEED_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
    </FormScreenLayout>
  );
}

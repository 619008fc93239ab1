import { yupResolver } from '@hookform/resolvers/yup';
import type { Booking } from '@zaure/domain/bookings';
import { formatDateRange } from '@zaure/domain/calendarDates';
import { MAX_REVIEW_LENGTH, reviewInputSchema } from '@zaure/domain/reviews';
import { groupDigits } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { useCreateReviewMutation } from '../../api/reviews';
import { useFormCompletion } from '../../hooks/useFormCompletion';
import { createSubmitHandler } from '../../lib/forms';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { FormScreenLayout } from '../common/FormScreenLayout';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { ListingRow } from '../listings/ListingRow';
import { PowerHoursField } from '../livingConditions/PowerHoursField';
import { StarPicker } from './StarPicker';

function CharacterCounter({ length }: { length: number }): ReactElement {
  return (
    <AppText
      variant="caption"
      color={length > MAX_REVIEW_LENGTH ? 'danger' : 'textMuted'}
      className="absolute right-0 top-0.5">
      {groupDigits(String(length))} / {groupDigits(String(MAX_REVIEW_LENGTH))}
    </AppText>
  );
}

export function ReviewForm({ booking }: { booking: Booking }): ReactElement {
  const createMutation = useCreateReviewMutation(booking.id);
  const completeForm = useFormCompletion();
  const form = useForm({
    resolver: yupResolver(reviewInputSchema),
    defaultValues: { starCount: 0, text: '', powerHours: null },
  });
  const rating = useController({ control: form.control, name: 'starCount' });
  const powerHours = useController({ control: form.control, name: 'powerHours' });
  const text = useWatch({ control: form.control, name: 'text' }) ?? '';

  const submitReview = createSubmitHandler(form, async (input) => {
    await createMutation.mutateAsync(input);
    completeForm('Thank you. Your review is posted.');
  });

  function handleSubmit(): void {
    // With the keyboard open, the stars and their error can be scrolled out of view.
    Keyboard.dismiss();
    void submitReview();
  }

  return (
    <FormScreenLayout
      title="Write a review"
      control={form.control}
      submitLabel="Post review"
      offlineAction="post your review"
      onSubmit={handleSubmit}>
      <ListingRow isLarge listing={booking.listing}>
        <AppText variant="small" color="textMuted">
          {formatDateRange(booking)}
        </AppText>
      </ListingRow>
      <Divider />
      <View className="gap-2">
        <AppText role="heading" variant="title" className="text-center">
          How was your stay?
        </AppText>
        <StarPicker
          value={rating.field.value}
          error={rating.fieldState.error?.message}
          onChange={rating.field.onChange}
        />
      </View>
      <View>
        <FormTextField
          control={form.control}
          name="text"
          label="Your review"
          placeholder="How were the light, water and security? Was it like the photos? (Optional)"
          multiline
        />
        <CharacterCounter length={text.length} />
      </View>
      <PowerHoursField
        label="Hours of power you had a day (optional)"
        hint="Count the generator or inverter too."
        value={powerHours.field.value ?? null}
        onChange={powerHours.field.onChange}
      />
      <Notice
        tone="neutral"
        icon="eye-outline"
        message="Your review shows on the listing with your name. You cannot edit it afterwards."
      />
    </FormScreenLayout>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { getDefaultPriceUnit, type ListingType } from '@zaure/domain/listings';
import { RENTAL_REQUEST_LIFETIME_DAYS } from '@zaure/domain/rentalRequests';
import { useRef, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useCreateRentalRequestMutation } from '../../api/rentalRequests';
import { FieldLayout } from '../../components/common/FieldLayout';
import { FormScreenLayout } from '../../components/common/FormScreenLayout';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { FurnishingField } from '../../components/listings/FurnishingField';
import { ListingTypeTiles } from '../../components/listings/ListingTypeTiles';
import {
  AreaField,
  BudgetFields,
  MoveInDateField,
} from '../../components/rentalRequests/RequestFormFields';
import { createSubmitHandler } from '../../lib/forms';
import { playSuccessHaptic } from '../../lib/haptics';
import {
  rentalRequestFormSchema,
  toRentalRequestFormValues,
  toRentalRequestInput,
  type RentalRequestFormValues,
  type RentalRequestTemplate,
} from '../../lib/rentalRequestForm';
import { offerPushPermission } from '../../stores/pushOfferStore';

export function RentalRequestFormScreen({
  route,
}: StaticScreenProps<{ template: RentalRequestTemplate } | undefined>): ReactElement {
  const navigation = useNavigation();
  const createMutation = useCreateRentalRequestMutation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useForm<RentalRequestFormValues>({
    resolver: yupResolver(rentalRequestFormSchema),
    defaultValues: toRentalRequestFormValues(route.params?.template),
  });
  const { control } = form;
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: furnishingField } = useController({ control, name: 'furnishing' });

  function changeType(type: ListingType): void {
    typeField.onChange(type);
    // A typed amount would mean something else in another unit.
    if (form.getValues('budgetText') === '') form.setValue('budgetUnit', getDefaultPriceUnit(type));
  }

  function scrollToTop(): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const submitRequest = createSubmitHandler(form, async (values) => {
    const { id } = await createMutation.mutateAsync(toRentalRequestInput(values));
    playSuccessHaptic();
    offerPushPermission('rentalRequest');
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('RentalRequest', { rentalRequestId: id }));
    }
  });

  return (
    <FormScreenLayout
      title="Post a request"
      control={control}
      submitLabel="Post request"
      offlineAction="post your request"
      scrollRef={scrollRef}
      onSubmit={submitRequest}>
      <FieldLayout label="What are you looking for?">
        <ListingTypeTiles tileRole="radio" selectedType={typeField.value} onPress={changeType} />
      </FieldLayout>
      <AreaField control={control} scrollIntoView={scrollToTop} />
      <FormTextField
        control={control}
        name="locationText"
        label="Location (optional)"
        placeholder="A street, estate or landmark"
        returnKeyType="done"
      />
      <BudgetFields control={control} />
      <MoveInDateField control={control} />
      <FurnishingField value={furnishingField.value} onChange={furnishingField.onChange} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Bedrooms, power, parking, how long you will stay…"
        multiline
      />
      <Notice
        tone="neutral"
        icon="eye-outline"
        message={`Owners see your name and this request for ${RENTAL_REQUEST_LIFETIME_DAYS} days, or until you close it. We never show them your phone number or email.`}
      />
    </FormScreenLayout>
  );
}

import { listChangedFields, type OwnerListing } from '@zaure/domain/listingDrafts';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useUpdateListingMutation } from '../api/ownerListings';
import { listStepFields, type EditorStep } from '../lib/editorSteps';
import {
  listServerErrors,
  listSubmissionErrors,
  parseEdits,
  type EditorError,
} from '../lib/editorValidation';
import {
  toEditorValues,
  type EditorFieldName,
  type EditorTextName,
  type EditorValues,
  type ListingEdits,
} from '../lib/editorValues';
import {
  addListingEdits,
  discardListingEdits,
  removeSavedEdits,
  useListingEdits,
} from '../stores/listingEditsStore';
import { countUploads, usePhotoUploads } from '../stores/photoUploadsStore';
import { useDraftAutosave } from './useDraftAutosave';

interface TextBinding {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  inputRef(input: TextInput | null | undefined): void;
}

export interface ListingForm {
  /** The listing as the server has it. */
  listing: OwnerListing;
  edits: ListingEdits;
  /** What the controls show: the listing with every edit applied. */
  values: EditorValues;
  /** The listing as it will be once the valid edits are saved. */
  editedListing: OwnerListing;
  submissionErrors: EditorError[];
  isSaving: boolean;
  /** Whether a value of the step differs from the server's. */
  hasChanges(step: EditorStep): boolean;
  changeValues(changes: ListingEdits): void;
  findError(field: EditorFieldName): string | undefined;
  bindText(field: EditorTextName): TextBinding;
  /** Shows the step's errors under their fields. Returns true when it has none. */
  validateStep(step: EditorStep): boolean;
  /** Saves the step's valid edits. Rejects with a RequestError, and the edits then stay. */
  saveStep(step: EditorStep): Promise<void>;
}

export function useListingForm(listing: OwnerListing): ListingForm {
  const edits = useListingEdits(listing.id);
  const uploads = usePhotoUploads(listing.id);
  const updateMutation = useUpdateListingMutation();
  const [visibleErrors, setVisibleErrors] = useState<EditorError[]>([]);
  const inputsRef = useRef(new Map<string, TextInput | null | undefined>());
  useDraftAutosave(listing, edits);

  const values = { ...toEditorValues(listing), ...edits };
  const submissionErrors = listSubmissionErrors(listing, edits, countUploads(uploads, 'pending'));
  const editedListing = {
    ...listing,
    ...parseEdits(listing, edits).input,
    location: values.location,
  };

  function hasChanges(step: EditorStep): boolean {
    const { input, errors } = parseEdits(listing, edits, step);
    return errors.length > 0 || listChangedFields(listing, input).length > 0;
  }

  // An autosaved edit stays until the editor closes: the server's trimmed copy would drop a space
  // that was just typed.
  const discardSavedEdits = useEffectEvent(() => {
    if (!hasChanges('review')) discardListingEdits(listing.id);
  });
  useEffect(() => () => discardSavedEdits(), []);

  function changeValues(changes: ListingEdits): void {
    addListingEdits(listing.id, changes);
    setVisibleErrors((errors) => errors.filter(({ field }) => !(field in changes)));
  }

  function findError(field: EditorFieldName): string | undefined {
    return visibleErrors.find((error) => error.field === field)?.message;
  }

  function bindText(field: EditorTextName): TextBinding {
    return {
      value: values[field],
      error: findError(field),
      onChangeText: (text) => changeValues({ [field]: text }),
      inputRef: (input) => void inputsRef.current.set(field, input),
    };
  }

  function showErrors(errors: EditorError[]): void {
    setVisibleErrors(errors);
    // Focusing a field scrolls it into view.
    if (errors[0]) inputsRef.current.get(errors[0].field)?.focus();
  }

  function validateStep(step: EditorStep): boolean {
    const stepFields: string[] = listStepFields(step);
    const errors = submissionErrors.filter(({ field }) => stepFields.includes(field));
    showErrors(errors);
    return errors.length === 0;
  }

  async function saveStep(step: EditorStep): Promise<void> {
    const { input, errors } = parseEdits(listing, edits, step);
    if (Object.keys(input).length === 0) return;
    await updateMutation.mutateAsync(
      { listingId: listing.id, input },
      { onError: (error) => showErrors(listServerErrors(error)) }
    );
    const savedFields = listStepFields(step).filter((field) =>
      errors.every((error) => error.field !== field)
    );
    removeSavedEdits(listing.id, savedFields, edits);
  }

  return {
    listing,
    edits,
    values,
    editedListing,
    submissionErrors,
    isSaving: updateMutation.isPending,
    hasChanges,
    changeValues,
    findError,
    bindText,
    validateStep,
    saveStep,
  };
}

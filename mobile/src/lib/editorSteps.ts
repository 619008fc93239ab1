import type { EditorFieldName } from './editorValues';

export const INPUT_STEPS = ['type', 'location', 'details', 'photos', 'price'] as const;
export type InputStep = (typeof INPUT_STEPS)[number];

export const EDITOR_STEPS = [...INPUT_STEPS, 'review'] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

/** Each step's fields, from the top of the screen down. */
const STEP_FIELDS: Record<InputStep, EditorFieldName[]> = {
  type: ['type'],
  location: ['location', 'address', 'pin'],
  details: [
    'title',
    'description',
    'roomCountText',
    'bedroomCount',
    'bathroomCount',
    'maxGuests',
    'isFurnished',
    'gridPowerHours',
    'backupPowerSource',
    'backupPowerHours',
    'meterType',
    'waterSource',
    'floodFrequency',
    'amenities',
    'tourUrl',
  ],
  photos: [],
  price: ['priceText', 'priceUnit', 'minPeriodCount', 'cancellationPolicy'],
};

/** The review step covers every field. */
export function listStepFields(step: EditorStep): EditorFieldName[] {
  return step === 'review' ? Object.values(STEP_FIELDS).flat() : STEP_FIELDS[step];
}

export function getFieldStep(field: EditorFieldName | 'photos'): InputStep {
  return INPUT_STEPS.find((step) => STEP_FIELDS[step].some((name) => name === field)) ?? 'photos';
}

import * as yup from 'yup';
import { isCalendarDate } from './calendarDates';

// yup reads its locale when a schema is built, so every schema is built from the functions below.
yup.setLocale({
  mixed: {
    default: 'Check ${path} and try again.',
    required: 'Enter ${path}.',
    defined: 'Enter ${path}.',
    notNull: 'Enter ${path}.',
    notType: 'Check ${path} and try again.',
    oneOf: 'Choose ${path} from the list.',
  },
  string: {
    min: 'Use at least ${min} characters for ${path}.',
    max: 'Use at most ${max} characters for ${path}.',
  },
  number: {
    min: 'Enter ${min} or more for ${path}.',
    max: 'Enter ${max} or less for ${path}.',
    integer: 'Enter a whole number for ${path}.',
  },
  array: {
    min: 'Choose at least ${min} of ${path}.',
    max: 'Choose at most ${max} of ${path}.',
  },
});

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isUuid(text: string): boolean {
  return UUID_PATTERN.test(text);
}

// In every function below, `label` completes the messages above: "the title", "your name".

/** The value is trimmed, and then passed to normalizeText. */
export function createTextSchema(
  label: string,
  maxLength: number,
  normalizeText = (text: string): string => text
): yup.StringSchema {
  // yup's own trim() throws a TypeError for an array or an object.
  return yup
    .string()
    .label(label)
    .transform((value: unknown) =>
      typeof value === 'string' ? normalizeText(value.trim()) : value
    )
    .max(maxLength);
}

export function createNumberSchema(label: string, min: number, max: number): yup.NumberSchema {
  // yup would read the array [5, 2] as 5.
  return yup
    .number()
    .label(label)
    .transform((value: number, input: unknown) => (Array.isArray(input) ? NaN : value))
    .min(min)
    .max(max);
}

export function createIntegerSchema(label: string, min: number, max: number): yup.NumberSchema {
  return createNumberSchema(label, min, max).integer();
}

export function createBooleanSchema(label: string): yup.BooleanSchema {
  return yup.boolean().label(label);
}

export function createEnumSchema<Value extends string>(
  label: string,
  values: readonly Value[]
): yup.StringSchema<Value | undefined> {
  return yup.string<Value>().label(label).oneOf(values);
}

export function createUuidSchema(label: string): yup.StringSchema {
  return yup.string().label(label).matches(UUID_PATTERN, 'We could not find ${path}.');
}

export function createCalendarDateSchema(label: string): yup.StringSchema {
  return yup
    .string()
    .label(label)
    .test({
      name: 'calendar-date',
      message: 'Choose a real date for ${path}, like 2027-03-12.',
      skipAbsent: true,
      test: (value = '') => isCalendarDate(value),
    });
}

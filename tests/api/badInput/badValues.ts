import fc from 'fast-check';
import { crc32 } from 'node:zlib';
import { listFieldDescriptions } from './fields';

/** Set BAD_INPUT_SEED to generate other input. */
const SEED = Number(process.env.BAD_INPUT_SEED ?? 2027);
const SAMPLE_SIZE = 3;
const CURSOR_SAMPLE_SIZE = 10;

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const TEXTS = [
  '',
  ' ',
  '\\',
  '%_',
  `'";--`,
  '(a|*:&!',
  '{a,"}',
  '<b>',
  '${path}',
  ',,',
  '\u0301',
  '\u202e🏠',
  'a\r\nb',
];
const DATES = ['2027-02-30', '0000-01-01', '0100-01-01', '1969-12-31', '2999-12-31', '9999-12-31'];
const NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308, 'NaN', 'Infinity', '1e999'];

const anyValue = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [null], [[[[[[1]]]]]], { toString: 1 }),
  fc.constantFrom('a\0b', 'a'.repeat(6_000), UNKNOWN_ID, ...TEXTS, ...DATES),
  fc.constantFrom(...NUMBERS),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' })
);

/** Has the keys of every list's keyset. Each is usually valid, so that many cursors reach a query. */
const forgedCursor = fc
  .record({
    id: createKeysetValue(UNKNOWN_ID),
    kind: createKeysetValue('payment', 'refund'),
    time: createKeysetValue('2000-01-02', '2999-12-30T23:59:59.999Z'),
    sequenceNumber: createKeysetValue(0, 2 ** 31, 2 ** 53 - 1),
    sortValue: createKeysetValue(-1, 0.5, 5e-324, 2 ** 53 - 1),
  })
  .map((keyset) => Buffer.from(JSON.stringify(keyset)).toString('base64url'));

function createKeysetValue(...validValues) {
  return fc.oneof({ arbitrary: fc.constantFrom(...validValues), weight: 4 }, anyValue);
}

/** Values that a field's schema is likely to accept, and that its handler may not expect. */
function listBoundaryValues({ type, tests, oneOf, innerType }) {
  const limits = tests.map(({ params }) => params?.min ?? params?.max).filter(Number.isFinite);
  if (oneOf.length > 0) return oneOf;
  if (type === 'boolean') return [true, false];
  if (type === 'number') return [...limits, 5e-324, 2 ** 31];
  if (type === 'array') return [[], ...listBoundaryValues(innerType).map((item) => [item, item])];
  if (tests.some(({ name }) => name === 'calendar-date')) return DATES;
  if (tests.some(({ params }) => params?.regex?.test(UNKNOWN_ID))) return [UNKNOWN_ID];
  return [...limits.map(createIncompressibleText), 'a\0b', TEXTS.join(' '), '\\', '\u0301'];
}

/** Three bytes a character, so that a long text exceeds the size limit of an index entry. */
function createIncompressibleText(length: number) {
  const codePoints = Array.from({ length }, (_, index) => 0x4e00 + (crc32(`${index}`) % 20_000));
  return String.fromCodePoint(...codePoints);
}

/** The values depend only on SEED and sampleName, so a test can be repeated alone. */
function sampleValues(arbitrary, sampleName: string, sampleSize = SAMPLE_SIZE) {
  return fc.sample(arbitrary, { seed: crc32(sampleName, SEED), numRuns: sampleSize });
}

function generateFieldValues(targetName: string, fieldName: string) {
  const sampleName = `${targetName} ${fieldName}`;
  const boundaryValues =
    fieldName === 'cursor'
      ? sampleValues(forgedCursor, sampleName, CURSOR_SAMPLE_SIZE)
      : listFieldDescriptions(fieldName).flatMap(listBoundaryValues);
  return [...new Set([...boundaryValues, null, ...sampleValues(anyValue, sampleName)])];
}

/** Returns copies of validInput with one field replaced, then some with up to four replaced. */
export function generateInputs(targetName: string, validInput: object, fieldNames: string[]) {
  const changes = fieldNames.flatMap((fieldName) =>
    generateFieldValues(targetName, fieldName).map((value) => ({ [fieldName]: value }))
  );
  const combination = fc.shuffledSubarray(changes, { maxLength: Math.min(4, changes.length) });
  const combinations = sampleValues(combination, targetName, fieldNames.length);
  return [
    ...changes.map((change) => ({ ...validInput, ...change })),
    ...combinations.map((combinedChanges) => Object.assign({}, validInput, ...combinedChanges)),
  ];
}

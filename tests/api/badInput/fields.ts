import { ObjectSchema } from 'yup';

const domainModules = import.meta.glob(['../../../domain/src/*.ts', '!**/*.test.ts'], {
  eager: true,
});

/** yup's description of each field of each object schema that the domain package exports. */
const FIELD_DESCRIPTIONS = Object.values(domainModules)
  .flatMap((domainModule) => Object.values(domainModule))
  .filter((exportedValue) => exportedValue instanceof ObjectSchema)
  .flatMap((schema) => Object.entries(schema.describe().fields));

/** No field accepts this input, so the fieldErrors of its response name the fields of a route. */
export const PROBE_INPUT = Object.fromEntries(
  FIELD_DESCRIPTIONS.map(([name]) => [name, ['?', '?']])
);

/** Several schemas can have a field of the same name. */
export function listFieldDescriptions(fieldName: string) {
  return FIELD_DESCRIPTIONS.filter(([name]) => name === fieldName).map(
    ([, description]) => description
  );
}

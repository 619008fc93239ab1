import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage, RequestError } from './errors';

/**
 * Returns the handler that validates a form and submits it. The server's field errors appear
 * under their fields, and any other failure in FormErrorNotice. The typed values stay.
 */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<unknown>
): () => Promise<void> {
  const isFormField = (name: string): name is FieldPath<Values> =>
    get(form.getValues(), name) !== undefined;

  return form.handleSubmit(async (values) => {
    try {
      await submitValues(values);
    } catch (error) {
      const fieldErrors = error instanceof RequestError ? error.fieldErrors : {};
      const fieldNames = Object.keys(fieldErrors).filter(isFormField);
      fieldNames.forEach((name, index) => {
        form.setError(name, { message: fieldErrors[name] }, { shouldFocus: index === 0 });
      });
      if (fieldNames.length === 0) form.setError('root', { message: getErrorMessage(error) });
    }
  });
}

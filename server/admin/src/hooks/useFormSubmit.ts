import type {UseFormReturnType} from '@mantine/form';
import {useState} from 'react';
import {getErrorMessage, isProblem} from '../api/problems.ts';

/**
 * Validates `form`, then runs `save`. A refusal that names one of the form's
 * fields is shown beside that field; any other is returned as `error`.
 */
export function useFormSubmit<Values extends object>(
  form: UseFormReturnType<Values>,
  save: (values: Values) => Promise<unknown>,
) {
  const [error, setError] = useState<unknown>(null);
  const focusField = (path = '') => form.getInputNode(path)?.focus();

  const handleSubmit = form.onSubmit(
    async values => {
      setError(null);
      try {
        await save(values);
      } catch (saveError) {
        const field = isProblem(saveError) ? saveError.field : undefined;
        if (field && form.getInputNode(field)) {
          form.setFieldError(field, getErrorMessage(saveError));
          focusField(field);
        } else {
          setError(saveError);
        }
      }
    },
    errors => focusField(Object.keys(errors)[0]),
  );
  return {handleSubmit, error};
}

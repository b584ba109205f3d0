import has from 'lodash/has';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { showErrorToast } from './toast';

/**
 * Creates a command's failure handler. It shows the message beside the form field that caused
 * it, or in a toast if the form has no such field. `fieldPrefix` is the path of the form's values
 * within the command's input, such as "league".
 */
export function routeFailureToForm<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldPrefix = '',
): (failure: { message: string; field: string | null }) => void {
  return ({ message, field }) => {
    const name =
      field?.startsWith(fieldPrefix) && field.slice(fieldPrefix.length).replace(/^\./, '');
    if (name && has(form.getValues(), name)) {
      form.setError(name as Path<Values>, { type: 'server', message }, { shouldFocus: true });
    } else {
      showErrorToast(message);
    }
  };
}

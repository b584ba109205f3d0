import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/**
 * Creates a form with cross-field rules, in its schema or on the server. Any change revalidates
 * every invalid field, because an error on one field can be resolved by editing another.
 */
export function useSettingsForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { subscribe, trigger } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, errors = {} }) {
          const invalidFields = Object.keys(errors) as Path<Values>[];
          if (name && invalidFields.length > 0) void trigger(invalidFields);
        },
      }),
    [subscribe, trigger],
  );
  return form;
}

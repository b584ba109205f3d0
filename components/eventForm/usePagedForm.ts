import { useState, type ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import type { CommandFailure, CommandOutcome } from '@/hooks/useCommand';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { routeFailureToForm } from '@/lib/routeFailureToForm';

/** A step of the wizard, or a tab of the edit screen. */
export interface FormPage<FieldName extends string> {
  label: string;
  /** The top-level fields that `content` edits. */
  fieldNames: FieldName[];
  content: ReactNode;
}

export interface PagedFormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values>;
  pages: FormPage<Path<NoInfer<Values>>>[];
  saveValues(
    values: Values,
    handleFailure: (failure: CommandFailure) => void,
  ): Promise<CommandOutcome<Output>>;
  onSaved(output: Output): void;
}

/** Tracks the visible page, guards unsaved changes, and shows the page of the first error. */
export function usePagedForm<Values extends FieldValues, Output>({
  form,
  pages,
  saveValues,
  onSaved,
}: PagedFormProps<Values, Output>) {
  const [pageIndex, setPageIndex] = useState(0);

  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  function showFirstPageWith(invalidFields: (string | null)[]) {
    const index = pages.findIndex(({ fieldNames }) =>
      fieldNames.some((fieldName) => invalidFields.includes(fieldName)),
    );
    if (index >= 0) setPageIndex(index);
  }

  function handleFailure(failure: CommandFailure) {
    routeFailureToForm(form)(failure);
    showFirstPageWith([failure.field]);
  }

  const submitForm = form.handleSubmit(
    async (values) => {
      const outcome = await saveValues(values, handleFailure);
      if (!outcome.ok) return;
      allowLeaving();
      onSaved(outcome.output);
    },
    (errors) => showFirstPageWith(Object.keys(errors)),
  );

  return { page: pages[pageIndex], pageIndex, setPageIndex, submitForm };
}

import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form/boundFields';

type NameField = 'name' | 'seasonName';

interface SuggestedNameFieldProps {
  name: NameField;
  label: string;
  /** Null while no name can be suggested. */
  suggestion: string | null;
}

/** A name that follows `suggestion` for as long as the user has not changed it. */
export function SuggestedNameField({ name, label, suggestion }: SuggestedNameFieldProps) {
  const { control, getValues, setValue } = useFormContext<Record<NameField, string>>();
  const previousSuggestion = useRef(suggestion);

  useEffect(() => {
    if (suggestion === null || suggestion === previousSuggestion.current) return;
    if (getValues(name) === previousSuggestion.current) setValue(name, suggestion);
    previousSuggestion.current = suggestion;
  }, [getValues, name, setValue, suggestion]);

  return <FormTextField control={control} name={name} kind="name" label={label} />;
}

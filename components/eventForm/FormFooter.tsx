import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { formatCount } from '@/domain/format/text';

interface FormFooterProps<Values extends FieldValues> {
  control: Control<Values>;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** The form's main button, under a count of the invalid fields, which may be scrolled away. */
export function FormFooter<Values extends FieldValues>({
  control,
  ...buttonProps
}: FormFooterProps<Values>) {
  const { errors, isSubmitting } = useFormState({ control });
  const errorCount = Object.keys(errors).length;
  return (
    <>
      {errorCount > 0 && (
        <IconRow
          icon="alert-circle-outline"
          color="danger"
          text={`Fix ${formatCount(errorCount, 'marked field')} to continue.`}
        />
      )}
      <Button {...buttonProps} isLoading={isSubmitting} />
    </>
  );
}

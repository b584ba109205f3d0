import { useController } from 'react-hook-form';

import { DateField } from '@/components/ui/form/DateField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import type { DeadlineSettings } from '@/domain/events/eventSettings';

interface DeadlineFieldsProps {
  /** The value that a deadline takes when it is switched on. */
  initialDate: string;
  /** Says when registration closes if no date is chosen. */
  defaultClosingHint: string;
  hasFee: boolean;
}

export function DeadlineFields({ initialDate, defaultClosingHint, hasFee }: DeadlineFieldsProps) {
  return (
    <>
      <OptionalDateField
        name="closingDate"
        switchLabel="Set a sign-up deadline"
        dateLabel="Last day to sign up"
        defaultHint={defaultClosingHint}
        initialDate={initialDate}
      />
      <OptionalDateField
        name="refundDate"
        switchLabel="Set a refund date"
        dateLabel="Last day for a full refund"
        defaultHint="Players who leave before play starts get a full refund."
        initialDate={initialDate}
        isApplicable={hasFee}
      />
    </>
  );
}

interface OptionalDateFieldProps {
  name: keyof DeadlineSettings;
  switchLabel: string;
  dateLabel: string;
  defaultHint: string;
  initialDate: string;
  /** If false, the field shows only while it holds a date, since that date is still validated. */
  isApplicable?: boolean;
}

function OptionalDateField({
  name,
  switchLabel,
  dateLabel,
  defaultHint,
  initialDate,
  isApplicable = true,
}: OptionalDateFieldProps) {
  const { field, fieldState } = useController<DeadlineSettings>({ name });
  const hasDate = field.value !== null;
  if (!isApplicable && !hasDate) return null;

  return (
    <>
      <SwitchField
        label={switchLabel}
        hint={hasDate ? null : defaultHint}
        value={hasDate}
        onChange={(isEnabled) => field.onChange(isEnabled ? initialDate : null)}
      />
      {hasDate && (
        <DateField
          label={dateLabel}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}

import { useFormContext, useWatch } from 'react-hook-form';

import { FormSegmentedField, FormSwitchField } from '@/components/ui/form/boundFields';
import type { EventDetails } from '@/domain/events/eventSettings';

const VISIBILITY_OPTIONS = [
  { value: 'public', label: 'Public' },
  { value: 'invite', label: 'Invite only' },
];

const VISIBILITY_HINTS: Record<EventDetails['visibility'], string> = {
  public: 'Players nearby can find it in Discover.',
  invite: 'Only players with your invite code can see it.',
};

export function AccessFields() {
  const { control } = useFormContext<EventDetails>();
  const visibility = useWatch({ control, name: 'visibility' });
  return (
    <>
      <FormSegmentedField
        control={control}
        name="visibility"
        label="Visibility"
        options={VISIBILITY_OPTIONS}
        hint={VISIBILITY_HINTS[visibility]}
      />
      <FormSwitchField
        control={control}
        name="requiresApproval"
        label="Approve each sign-up"
        hint="Players outside the rating range always need your approval."
      />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormSkillRatingField, FormTextField } from '@/components/ui/form/boundFields';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { profileEditSchema, type User } from '@/domain/account/user';
import { useAccountWrite } from '@/hooks/useAccountWrite';
import type { SheetState } from '@/hooks/useFormSheet';
import { saveProfile } from '@/lib/firebase/accountWrites';

export function EditProfileSheet({ profile, isOpen, onClose }: SheetState & { profile: User }) {
  const saveEdit = useAccountWrite(saveProfile);
  const form = useForm({
    resolver: zodResolver(profileEditSchema),
    defaultValues: { displayName: profile.displayName, skillRating: profile.skillRating },
  });
  const submitForm = form.handleSubmit(async (edit) => {
    if (await saveEdit(edit)) onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Edit profile"
      subtitle="Your teams, matches and standings will show the change."
      footer={<Button label="Save" isLoading={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        kind="name"
        autoComplete="name"
      />
      <FormSkillRatingField
        control={form.control}
        name="skillRating"
        label="Skill rating"
        hasDescriptions
      />
    </Sheet>
  );
}

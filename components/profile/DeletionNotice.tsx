import { router } from 'expo-router';

import { Notice } from '@/components/ui/Notice';
import { DELETE_ACCOUNT_PATH } from '@/domain/core/routes';
import { useMyAccount } from '@/slices/accountApi';
import { formatDeletionTime } from '@/utils/formatDeletionTime';

/** Renders nothing unless the user has asked for their account to be deleted. */
export function DeletionNotice() {
  const requestedAt = useMyAccount().data?.deletionRequestedAt;
  if (!requestedAt) return null;
  return (
    <Notice
      tone="warning"
      title="Your account will be deleted"
      message={`You can change your mind until ${formatDeletionTime(requestedAt)}.`}
      action={{ label: 'Review', onPress: () => router.push(DELETE_ACCOUNT_PATH) }}
    />
  );
}

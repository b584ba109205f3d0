import { useState } from 'react';

import { SwitchField } from '@/components/ui/form/SwitchField';
import type { NotificationKind } from '@/domain/notifications/notification';
import { useAccountWrite } from '@/hooks/useAccountWrite';
import { saveKindMuted } from '@/lib/firebase/accountWrites';

import { NOTIFICATION_KINDS } from './notificationKinds';

interface NotificationKindSwitchProps {
  kind: NotificationKind;
  /** The value on the server. */
  isMuted: boolean;
}

/** Shows a change at once, and reverts it if the save fails. */
export function NotificationKindSwitch({ kind, isMuted }: NotificationKindSwitchProps) {
  const saveMuted = useAccountWrite(saveKindMuted);
  const [pendingIsMuted, setPendingIsMuted] = useState<boolean | null>(null);
  if (pendingIsMuted === isMuted) setPendingIsMuted(null);

  async function handleChange(isEnabled: boolean) {
    setPendingIsMuted(!isEnabled);
    const isSaved = await saveMuted({ kind, isMuted: !isEnabled });
    if (!isSaved) setPendingIsMuted(null);
  }

  return (
    <SwitchField
      label={NOTIFICATION_KINDS[kind].label}
      hint={NOTIFICATION_KINDS[kind].description}
      value={!(pendingIsMuted ?? isMuted)}
      onChange={handleChange}
    />
  );
}

import { ActionSheet } from '@/components/ui/overlay/ActionSheet';
import { DAY_MS, HOUR_MS } from '@/domain/core/durations';
import { paymentCommands } from '@/domain/payments/commands';
import { useCommand } from '@/hooks/useCommand';
import { useNow } from '@/hooks/useNow';
import { showSuccessToast } from '@/lib/toast';
import { formatVenueDateTime } from '@/utils/formatVenueTime';

const EXTENSIONS = [
  { label: '2 more hours', durationMs: 2 * HOUR_MS },
  { label: '1 more day', durationMs: DAY_MS },
  { label: '3 more days', durationMs: 3 * DAY_MS },
  { label: '1 more week', durationMs: 7 * DAY_MS },
];

interface ExtendHoldSheetProps {
  teamId: string;
  holdExpiresAt: number;
  timeZone: string;
  isOpen: boolean;
  onClose(): void;
}

export function ExtendHoldSheet({
  teamId,
  holdExpiresAt,
  timeZone,
  ...sheetProps
}: ExtendHoldSheetProps) {
  const { run } = useCommand(paymentCommands.extendPaymentHold);
  const now = useNow();

  async function extendHold(deadline: number) {
    if ((await run({ teamId, holdExpiresAt: deadline })).ok) showSuccessToast('Hold extended.');
  }

  return (
    <ActionSheet
      {...sheetProps}
      title="Extend the hold"
      subtitle="The players are told the new deadline."
      actions={EXTENSIONS.map(({ label, durationMs }) => ({
        label,
        icon: 'clock-plus-outline',
        description: formatVenueDateTime(holdExpiresAt + durationMs, timeZone, now),
        onPress: () => extendHold(holdExpiresAt + durationMs),
      }))}
    />
  );
}

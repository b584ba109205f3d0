import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { ConfirmOptions } from '@/context/ConfirmContext';

import { Sheet } from './Sheet';

interface ConfirmSheetProps extends ConfirmOptions {
  isOpen: boolean;
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmSheet({
  isOpen,
  onAnswer,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
}: ConfirmSheetProps) {
  const handleCancel = () => onAnswer(false);
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Button label={cancelLabel} variant="outline" onPress={handleCancel} />
    </>
  );

  return (
    <Sheet isOpen={isOpen} onClose={handleCancel} title={title} footer={buttons}>
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}

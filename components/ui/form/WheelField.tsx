import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/overlay/Sheet';

import { FieldButton, type FieldButtonProps } from './FieldButton';

interface WheelFieldProps<Value> extends Omit<FieldButtonProps, 'onPress'> {
  /** The value that the picker shows when it opens. */
  initialValue: Value;
  onChange(value: Value): void;
  renderPicker(draft: Value, setDraft: (value: Value) => void): ReactNode;
}

/** Presents one of iOS's embedded pickers in a sheet, and commits its value on "Done". */
export function WheelField<Value>({
  initialValue,
  onChange,
  renderPicker,
  ...buttonProps
}: WheelFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(initialValue);

  function openPicker() {
    setDraft(initialValue);
    setIsOpen(true);
  }

  function commitDraft() {
    setIsOpen(false);
    onChange(draft);
  }

  return (
    <>
      <FieldButton {...buttonProps} onPress={openPicker} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={buttonProps.label}
        isContentDraggable={false}
        footer={<Button label="Done" onPress={commitDraft} />}
      >
        {renderPicker(draft, setDraft)}
      </Sheet>
    </>
  );
}

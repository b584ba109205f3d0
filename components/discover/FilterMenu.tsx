import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/overlay/Sheet';

interface FilterMenuProps<Value> {
  label: string;
  /** The option whose value is null clears the filter. */
  options: { value: Value | null; label: string }[];
  value: Value | null;
  onChange(value: Value | null): void;
}

/** A chip that shows one filter's value and opens its options. */
export function FilterMenu<Value>({ label, options, value, onChange }: FilterMenuProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? label;

  function selectValue(selectedValue: Value | null) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip
        label={value === null ? label : valueLabel}
        accessibilityLabel={`${label}: ${valueLabel}`}
        isSelected={value !== null}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Row isWrapping>
          {options.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}

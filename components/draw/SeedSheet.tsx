import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/form/SelectField';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { getItem } from '@/domain/engine/getItem';
import type { SheetState } from '@/hooks/useFormSheet';
import type { SeedRow } from '@/utils/describeDraw';

/** How a stage changes a seed: by moving it or by swapping it. */
export interface SeedEdit {
  fieldLabel: string;
  hint: string;
  saveLabel: string;
  /** Resolves to whether the change was saved. */
  onSave(row: SeedRow, targetRow: SeedRow): Promise<boolean>;
}

interface SeedSheetProps extends SeedEdit, SheetState {
  row: SeedRow;
  rows: SeedRow[];
}

/** Chooses the seed that `row` moves to or swaps with. */
export function SeedSheet({
  row,
  rows,
  fieldLabel,
  hint,
  saveLabel,
  onSave,
  ...sheetState
}: SeedSheetProps) {
  const [targetSeed, setTargetSeed] = useState(row.seed === 1 ? 2 : row.seed - 1);
  const [isSaving, setIsSaving] = useState(false);
  const options = rows
    .filter(({ seed }) => seed !== row.seed)
    .map(({ seed, name }) => ({ value: seed, label: `Seed ${seed}: ${name}` }));

  async function saveSeed() {
    setIsSaving(true);
    const wasSaved = await onSave(row, getItem(rows, targetSeed - 1));
    setIsSaving(false);
    if (wasSaved) sheetState.onClose();
  }

  return (
    <Sheet
      {...sheetState}
      title={row.name}
      subtitle={`Seed ${row.seed}`}
      footer={<Button label={saveLabel} isLoading={isSaving} onPress={saveSeed} />}
    >
      <SelectField
        label={fieldLabel}
        hint={hint}
        options={options}
        value={targetSeed}
        onChange={(seed) => setTargetSeed(Number(seed))}
      />
    </Sheet>
  );
}

import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { LIMITS } from '@/domain/core/limits';
import { DEFAULT_DIVISION_SETTINGS, suggestDivisionName } from '@/domain/events/defaultSettings';
import { getEntrantNoun } from '@/domain/events/labels';
import { divisionSettingsSchema, type DivisionSettings } from '@/domain/events/tournamentSettings';
import { formatFee } from '@/domain/format/money';
import { formatCount, joinDetails } from '@/domain/format/text';
import type { CommandFailure } from '@/hooks/useCommand';
import { usePayoutCurrency } from '@/hooks/usePayoutCurrency';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { routeFailureToForm } from '@/lib/routeFailureToForm';

import { DivisionFields } from './DivisionFields';
import { FormFooter } from './FormFooter';
import { FormSection } from './FormLayout';

type ListedDivision = DivisionSettings & { currency?: string };

interface DivisionListProps<Item extends ListedDivision> {
  divisions: Item[];
  ownerId: string;
  /** `original` is null for a new division. Resolves to true if the settings were saved. */
  saveDivision(
    original: Item | null,
    settings: DivisionSettings,
    handleFailure: (failure: CommandFailure) => void,
  ): boolean | Promise<boolean>;
  onRemove(division: Item): void;
}

/** Lists a tournament's divisions, and adds or edits one in a sheet. */
export function DivisionList<Item extends ListedDivision>({
  divisions,
  ownerId,
  saveDivision,
  onRemove,
}: DivisionListProps<Item>) {
  const [editor, setEditor] = useState<{ original: Item | null } | null>(null);
  const payoutCurrency = usePayoutCurrency(ownerId) ?? undefined;
  const form = useSettingsForm(divisionSettingsSchema, DEFAULT_DIVISION_SETTINGS);

  function openEditor(original: Item | null) {
    // Divisions usually differ only in format and skill, so a new one starts from the last.
    const template = divisions.at(-1) ?? DEFAULT_DIVISION_SETTINGS;
    form.reset(original ?? { ...template, name: suggestDivisionName(template) });
    setEditor({ original });
  }

  const submitForm = form.handleSubmit(async (settings) => {
    const isSaved = await saveDivision(
      editor?.original ?? null,
      settings,
      routeFailureToForm(form),
    );
    if (isSaved) setEditor(null);
  });

  return (
    <FormSection title="Divisions">
      {divisions.map((division) => (
        <Card key={division.name}>
          <ListRow
            icon="pencil-outline"
            title={division.name}
            subtitle={describeDivision({ currency: payoutCurrency, ...division })}
            onPress={() => openEditor(division)}
            action={
              divisions.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  label={`Remove ${division.name}`}
                  onPress={() => onRemove(division)}
                />
              )
            }
          />
        </Card>
      ))}
      {divisions.length < LIMITS.divisionsPerTournament && (
        <Button
          label="Add division"
          icon="plus"
          variant="outline"
          onPress={() => openEditor(null)}
        />
      )}
      <Sheet
        isOpen={editor !== null}
        onClose={() => setEditor(null)}
        title={editor?.original ? 'Edit division' : 'New division'}
        isTall
        footer={<FormFooter control={form.control} label="Save division" onPress={submitForm} />}
      >
        <FormProvider {...form}>
          <DivisionFields ownerId={ownerId} />
        </FormProvider>
      </Sheet>
    </FormSection>
  );
}

function describeDivision(division: ListedDivision): string {
  return joinDetails(
    formatCount(division.capacity, getEntrantNoun(division.teamFormat)),
    `pools of ${division.poolSize}`,
    formatFee(division.feeCents, division.currency),
  );
}

import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { useAdminScope } from '@/context/AdminScopeContext';
import type { Competition } from '@/domain/events/competition';
import { formatList } from '@/domain/format/text';
import { getConfirmedTeams } from '@/domain/roster/roster';
import { tournamentCommands } from '@/domain/tournaments/commands';
import type { DrawPreview } from '@/domain/tournaments/drawPreview';
import { MIN_DRAW_SIZE } from '@/domain/tournaments/pools';
import { useCommand } from '@/hooks/useCommand';
import { showSuccessToast } from '@/lib/toast';
import { useRosters } from '@/slices/rosterApi';

import type { DivisionProps } from './divisionProps';
import { DrawSummary, PoolLists } from './DrawSummary';

export function PreviewPoolsButton({ event, division, roster }: DivisionProps) {
  const readyDivisions = useReadyDivisions();
  const readyIds = readyDivisions.map(({ id }) => id);
  const readyNames = formatList(readyDivisions.map(({ name }) => name));
  const previewPools = useCommand(tournamentCommands.previewPools);
  const drawPools = useCommand(tournamentCommands.drawPools);
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<{ divisionIds: string[]; preview: DrawPreview } | null>(null);
  const isCombined = draft !== null && draft.divisionIds.length > 1;

  async function showPreview(divisionIds: string[]) {
    const outcome = await previewPools.run({ eventId: event.id, divisionIds });
    if (!outcome.ok) return;
    setDraft({ divisionIds, preview: outcome.output });
    setIsOpen(true);
  }

  async function generatePools(divisionIds: string[], { rosterRevision }: DrawPreview) {
    const outcome = await drawPools.run({ eventId: event.id, divisionIds, rosterRevision });
    if (outcome.ok) showSuccessToast('Pools are set. We’ve told the players.');
    else await showPreview(divisionIds);
  }

  return (
    <>
      <Button
        label="Preview pools"
        isLoading={previewPools.isRunning}
        onPress={() => showPreview([division.id])}
      />
      {draft && (
        <Sheet
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          title="Pool preview"
          isTall
          subtitle={isCombined ? `${draft.divisionIds.length} divisions` : division.name}
          footer={
            <Button
              label="Generate pools"
              isLoading={drawPools.isRunning || previewPools.isRunning}
              onPress={() => generatePools(draft.divisionIds, draft.preview)}
            />
          }
        >
          {readyIds.length > 1 && (
            <SwitchField
              label={`Draw ${readyIds.length} divisions together`}
              hint={`Planning ${readyNames} at once makes the best use of the courts.`}
              value={isCombined}
              isDisabled={previewPools.isRunning}
              onChange={(isOn) => showPreview(isOn ? readyIds : [division.id])}
            />
          )}
          <DrawSummary preview={draft.preview} timeZone={event.timeZone} />
          {!isCombined && <PoolLists roster={roster} poolSize={division.poolSize} />}
        </Sheet>
      )}
    </>
  );
}

/** The undrawn divisions that have enough teams. */
function useReadyDivisions(): Competition[] {
  const { competitions } = useAdminScope();
  const openIds = competitions.filter(({ status }) => status === 'open').map(({ id }) => id);
  const { data: rosters = [] } = useRosters(openIds);
  const readyIds = rosters
    .filter((roster) => getConfirmedTeams(roster).length >= MIN_DRAW_SIZE)
    .map(({ id }) => id);
  return competitions.filter(({ id }) => readyIds.includes(id));
}

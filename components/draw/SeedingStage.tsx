import { router } from 'expo-router';
import without from 'lodash/without';

import { UnpaidEntriesNotice } from '@/components/payouts/UnpaidEntriesNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getAdminPath, getEventSettingsPath } from '@/domain/core/routes';
import { getEntrantNoun } from '@/domain/events/labels';
import { MIN_POOL_SIZE } from '@/domain/events/tournamentSettings';
import { formatCount } from '@/domain/format/text';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { createPools, MIN_DRAW_SIZE, resolveAdvancePerPool } from '@/domain/tournaments/pools';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { describeAdvancing, listPoolSeedRows, type SeedRow } from '@/utils/describeDraw';

import type { DivisionProps } from './divisionProps';
import { PreviewPoolsButton } from './PreviewPoolsButton';
import { SeedList } from './SeedList';
import { StageHero } from './StageHero';

export function SeedingStage({ event, division, roster }: DivisionProps) {
  const confirm = useConfirm();
  const setSeeds = useCommand(tournamentCommands.setSeeds);
  const pools = createPools(roster, division.poolSize);
  const rows = listPoolSeedRows(roster, pools);
  const noun = getEntrantNoun(division.teamFormat);
  const isSeededByHand = roster.teams.some(({ seed }) => seed !== null);

  async function moveSeed({ teamId }: SeedRow, { seed }: SeedRow): Promise<boolean> {
    const teamIds = without(
      rows.map((row) => row.teamId),
      teamId,
    );
    teamIds.splice(seed - 1, 0, teamId);
    return (await setSeeds.run({ divisionId: division.id, teamIds })).ok;
  }

  async function seedByRating() {
    const isConfirmed = await confirm({
      title: 'Seed by rating?',
      message: 'This replaces the order you set by hand.',
      confirmLabel: 'Seed by rating',
    });
    if (isConfirmed) await setSeeds.run({ divisionId: division.id, teamIds: [] });
  }

  const unpaidNotice = (
    <UnpaidEntriesNotice
      roster={roster}
      action={{
        label: 'Open Payouts',
        onPress: () => router.replace(getAdminPath(event.id, 'payouts', division.id)),
      }}
    />
  );

  if (rows.length < MIN_DRAW_SIZE) {
    return (
      <ScreenBody>
        {unpaidNotice}
        <EmptyState
          icon="tournament"
          title={`Waiting for ${noun}s`}
          message={`You can seed and draw the pools once ${MIN_DRAW_SIZE} ${noun}s are confirmed.`}
          action={{
            label: 'Invite players',
            onPress: () => router.replace(getAdminPath(event.id, 'overview')),
          }}
        />
      </ScreenBody>
    );
  }

  const header = (
    <>
      <StageHero
        stage="Step 1 of 3 · Seeding"
        headline={`${formatCount(rows.length, noun)}, ${formatCount(pools.length, 'pool')}`}
        detail={describeAdvancing(resolveAdvancePerPool(pools, division.advancePerPool))}
      />
      {unpaidNotice}
      {pools.length > 1 && pools.some(({ teamIds }) => teamIds.length < MIN_POOL_SIZE) && (
        <Notice
          tone="warning"
          message={`A pool of two ${noun}s plays only one match. A larger pool size avoids that.`}
          action={{
            label: 'Edit the division',
            onPress: () => router.push(getEventSettingsPath(event.id)),
          }}
        />
      )}
      <SectionHeader
        title={isSeededByHand ? 'Seeded by hand' : 'Seeded by rating'}
        hint={`Tap a ${noun} to change the seed.`}
        action={isSeededByHand ? { label: 'Use ratings', onPress: seedByRating } : undefined}
      />
    </>
  );
  return (
    <SeedList
      rows={rows}
      header={header}
      seedEdit={{
        fieldLabel: 'Move to',
        hint: 'The seeds in between shift by one.',
        saveLabel: 'Move',
        onSave: moveSeed,
      }}
      footer={<PreviewPoolsButton event={event} division={division} roster={roster} />}
    />
  );
}

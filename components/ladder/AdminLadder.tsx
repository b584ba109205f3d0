import { router } from 'expo-router';
import { useState } from 'react';

import { ViewSwitch } from '@/components/competition/ViewSwitch';
import { ScheduleList } from '@/components/schedule/ScheduleList';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAdminScope } from '@/context/AdminScopeContext';
import { getAdminPath } from '@/domain/core/routes';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import type { LadderContext } from '@/domain/ladder/ladder';
import { useFormSheet, type OpenSheet } from '@/hooks/useFormSheet';
import { useLadderContext } from '@/hooks/useLadderContext';
import type { RungItem } from '@/utils/ladder/listRungItems';

import { LadderRules } from './LadderRules';
import { MoveRungSheet } from './MoveRungSheet';
import { OpenChallenges } from './OpenChallenges';
import { RungList } from './RungList';

const VIEW_OPTIONS = [
  { value: 'rungs', label: 'Ladder' },
  { value: 'unsettled', label: 'Upcoming' },
  { value: 'settled', label: 'Results' },
] as const;

type AdminLadderView = (typeof VIEW_OPTIONS)[number]['value'];

/** The admin Schedule tab of a ladder season. */
export function AdminLadder() {
  const [sheet, openSheet] = useFormSheet();
  return (
    <>
      <QueryBoundary
        query={useLadderContext(useAdminScope())}
        skeleton={<SkeletonList count={8} rowHeight={56} />}
      >
        {(context) => <AdminLadderContent context={context} openSheet={openSheet} />}
      </QueryBoundary>
      {sheet}
    </>
  );
}

interface AdminLadderContentProps {
  context: LadderContext;
  openSheet: OpenSheet;
}

function AdminLadderContent({ context, openSheet }: AdminLadderContentProps) {
  const { event, competition, roster, ladder } = context;
  const [view, setView] = useState<AdminLadderView>('rungs');
  const isEditable = !isCompetitionReadOnly(competition) && ladder.rungs.teamIds.length > 1;
  const viewSwitch = (
    <ViewSwitch label="What to show" options={VIEW_OPTIONS} value={view} onChange={setView} />
  );
  if (view !== 'rungs') {
    return (
      <ScheduleList
        view={view}
        roster={roster}
        header={viewSwitch}
        footer={null}
        openSheet={openSheet}
      />
    );
  }

  function renderAction(item: RungItem) {
    if (!isEditable) return null;
    return (
      <IconButton
        icon="swap-vertical"
        variant="outline"
        label={`Move ${item.team.name}`}
        onPress={() =>
          openSheet((state) => <MoveRungSheet {...state} context={context} item={item} />)
        }
      />
    );
  }

  const header = (
    <>
      {viewSwitch}
      {isEditable && (
        <>
          <OpenChallenges context={context} />
          <SectionHeader title="Rungs" />
        </>
      )}
    </>
  );
  const notes = isEditable && <LadderRules />;
  const openOverview = () => router.replace(getAdminPath(event.id, 'overview'));
  return (
    <RungList
      context={context}
      header={header}
      notes={notes}
      emptyAction={{ label: 'Invite players', onPress: openOverview }}
      renderAction={renderAction}
    />
  );
}

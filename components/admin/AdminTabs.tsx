import { router } from 'expo-router';

import { CompetitionSwitcher } from '@/components/event/CompetitionSwitcher';
import { ChipTabs } from '@/components/ui/ChipTabs';
import type { AdminScope } from '@/context/AdminScopeContext';
import { getAdminPath, type AdminTab } from '@/domain/core/routes';
import type { SportEvent } from '@/domain/events/event';
import { useDisputedMatches } from '@/slices/matchesApi';

const TAB_LABELS: Record<AdminTab, string> = {
  overview: 'Overview',
  roster: 'Roster',
  schedule: 'Schedule',
  bracket: 'Bracket',
  disputes: 'Disputes',
  payouts: 'Payouts',
};

const TABS_BY_EVENT_TYPE: Record<SportEvent['type'], AdminTab[]> = {
  league: ['overview', 'roster', 'schedule', 'disputes', 'payouts'],
  tournament: ['overview', 'roster', 'schedule', 'bracket', 'disputes', 'payouts'],
};

/** These tabs cover all seasons or divisions at once, so they have no switcher. */
const EVENT_WIDE_TABS: Record<SportEvent['type'], AdminTab[]> = {
  league: ['disputes'],
  tournament: ['overview', 'disputes', 'payouts'],
};

interface AdminTabsProps {
  scope: AdminScope;
  pathSegment: string;
}

export function AdminTabs({ scope, pathSegment }: AdminTabsProps) {
  const { event, competition, competitions } = scope;
  const disputeCount = useDisputedMatches(event.id).data?.length;
  const tabs = TABS_BY_EVENT_TYPE[event.type];
  const selectedTab = tabs.find((tab) => tab === pathSegment) ?? 'overview';

  function openTab(tab: AdminTab, competitionId: string) {
    router.replace(getAdminPath(event.id, tab, competitionId));
  }

  return (
    <>
      <ChipTabs
        tabs={tabs.map((tab) => ({
          value: tab,
          label: TAB_LABELS[tab],
          count: tab === 'disputes' ? disputeCount : undefined,
        }))}
        value={selectedTab}
        onChange={(tab) => openTab(tab, competition.id)}
      />
      {!EVENT_WIDE_TABS[event.type].includes(selectedTab) && (
        <CompetitionSwitcher
          competition={competition}
          competitions={competitions}
          onSelect={(competitionId) => openTab(selectedTab, competitionId)}
        />
      )}
    </>
  );
}

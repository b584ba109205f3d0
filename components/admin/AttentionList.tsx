import { router } from 'expo-router';
import { Fragment } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Tone } from '@/constants/theme';
import { getAdminPath, type AdminTab } from '@/domain/core/routes';
import type { AttentionItem, AttentionKind } from '@/domain/events/eventOverview';
import { formatCount } from '@/domain/format/text';

interface Presentation {
  icon: IconName;
  tone: Tone;
  tab: AdminTab;
  hint: string;
  getTitle(count: number): string;
}

const PRESENTATIONS: Record<AttentionKind, Presentation> = {
  disputes: {
    icon: 'scale-balance',
    tone: 'danger',
    tab: 'disputes',
    hint: 'Compare and set the final',
    getTitle: (count) => formatCount(count, 'disputed score'),
  },
  confirmations: {
    icon: 'check-decagram-outline',
    tone: 'warning',
    tab: 'disputes',
    hint: 'The other side hasn’t answered',
    getTitle: (count) => formatCount(count, 'unconfirmed score'),
  },
  completed_pools: {
    icon: 'tournament',
    tone: 'warning',
    tab: 'bracket',
    hint: 'Every pool score is final',
    getTitle: (count) => `${formatCount(count, 'division')} ready to advance`,
  },
  absences: {
    icon: 'calendar-remove-outline',
    tone: 'warning',
    tab: 'schedule',
    hint: 'Find a substitute, or replan',
    getTitle: (count) => `${formatCount(count, 'absence')} to cover`,
  },
  dropouts: {
    icon: 'account-remove-outline',
    tone: 'warning',
    tab: 'schedule',
    hint: 'Choose whether their results count',
    getTitle: (count) => formatCount(count, 'drop-out'),
  },
  late_joiners: {
    icon: 'account-plus-outline',
    tone: 'info',
    tab: 'schedule',
    hint: 'Add them to the schedule',
    getTitle: (count) => `${formatCount(count, 'entry has', 'entries have')} no matches`,
  },
  approvals: {
    icon: 'account-clock-outline',
    tone: 'warning',
    tab: 'roster',
    hint: 'They have no spot until you decide',
    getTitle: (count) => `${formatCount(count, 'sign-up')} to approve`,
  },
  partners: {
    icon: 'account-question-outline',
    tone: 'info',
    tab: 'roster',
    hint: 'You can pair them up',
    getTitle: (count) => `${formatCount(count, 'player needs', 'players need')} a partner`,
  },
  unpaid: {
    icon: 'credit-card-clock-outline',
    tone: 'warning',
    tab: 'payouts',
    hint: 'Remind them, or record cash',
    getTitle: (count) => formatCount(count, 'unpaid entry fee'),
  },
  cash_returns: {
    icon: 'cash-refund',
    tone: 'warning',
    tab: 'payouts',
    hint: 'Hand it back, then mark it returned',
    getTitle: (count) => `${formatCount(count, 'cash fee')} to return`,
  },
  unpublished_schedule: {
    icon: 'calendar-edit',
    tone: 'warning',
    tab: 'schedule',
    hint: 'Players can’t see draft matches',
    getTitle: () => 'Publish the schedule',
  },
  missing_schedule: {
    icon: 'calendar-plus',
    tone: 'info',
    tab: 'schedule',
    hint: 'Build it once your players are in',
    getTitle: () => 'No schedule yet',
  },
  undrawn_pools: {
    icon: 'tournament',
    tone: 'info',
    tab: 'bracket',
    hint: 'Draw them once your players are in',
    getTitle: (count) => `${formatCount(count, 'division needs', 'divisions need')} pools`,
  },
};

export function AttentionList({ eventId, items }: { eventId: string; items: AttentionItem[] }) {
  if (items.length === 0) {
    return (
      <Card>
        <ListRow
          icon="check"
          tone="success"
          title="All caught up"
          subtitle="Nothing needs you now"
        />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader title="Needs attention" />
      <Card accessibilityLabel="Needs attention">
        {items.map((item, index) => {
          const { icon, tone, tab, hint, getTitle } = PRESENTATIONS[item.kind];
          const path = getAdminPath(eventId, tab, item.competitions[0]?.id);
          return (
            <Fragment key={item.kind}>
              {index > 0 && <Divider />}
              <ListRow
                icon={icon}
                tone={tone}
                title={getTitle(item.count)}
                subtitle={describeDivisions(item) ?? hint}
                onPress={() => router.replace(path)}
              />
            </Fragment>
          );
        })}
      </Card>
    </>
  );
}

function describeDivisions({ competitions: [first, ...others] }: AttentionItem): string | null {
  if (first?.type !== 'division') return null;
  return others.length === 0 ? first.name : `${first.name} and ${others.length} more`;
}

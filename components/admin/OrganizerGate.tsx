import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import type { AdminScope } from '@/context/AdminScopeContext';
import { getEventPath } from '@/domain/core/routes';
import { isOrganizer } from '@/domain/events/event';
import { useUserId } from '@/hooks/useSession';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';

interface OrganizerGateProps {
  /** The title of the screen that is shown instead of `children`. */
  title: string;
  query: LiveQueryResult<AdminScope | null>;
  /** Renders a whole screen. */
  children(scope: AdminScope): ReactNode;
}

/** Renders `children` for an organizer, and otherwise a loading, error or refusal screen. */
export function OrganizerGate({ title, query, children }: OrganizerGateProps) {
  const userId = useUserId();
  if (query.data && isOrganizer(query.data.event, userId)) return children(query.data);

  return (
    <StackScreen title={title} isScrollable={false}>
      <QueryBoundary query={query}>
        {({ event }) => (
          <ScreenBody>
            <EmptyState
              icon="lock-outline"
              title="Organizers only"
              message={`Only the organizers of ${event.name} can open this.`}
              action={{
                label: 'View event',
                onPress: () => router.replace(getEventPath(event.id)),
              }}
            />
          </ScreenBody>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getMatchPath } from '@/domain/core/routes';
import { useUserId } from '@/hooks/useSession';
import { useMyMatches } from '@/slices/matchesApi';
import { describeSentResult } from '@/utils/describeSentResult';

/** The user's results that wait on someone else. Renders nothing when there is none. */
export function SentResults() {
  const userId = useUserId();
  const rows = (useMyMatches().data ?? []).flatMap((match) => {
    const description = describeSentResult(match, userId);
    return description ? { matchId: match.id, description } : [];
  });
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title="Scores sent" />
      <Card>
        {rows.map(({ matchId, description }) => (
          <ListRow
            key={matchId}
            icon="timer-sand"
            {...description}
            onPress={() => router.push(getMatchPath(matchId))}
          />
        ))}
      </Card>
    </>
  );
}

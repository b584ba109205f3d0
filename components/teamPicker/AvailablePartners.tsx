import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { joinDetails } from '@/domain/format/text';
import type { Participation } from '@/domain/roster/participation';
import { getTeamsNeedingPartner } from '@/domain/roster/roster';
import { holdsSpot } from '@/domain/roster/team';
import { describePlayer } from '@/utils/roster/describeTeam';

const PAGE_SIZE = 12;

interface AvailablePartnersProps {
  participation: Participation;
  onInvite(partnerUsername: string): Promise<unknown>;
}

/** Lists the players who need a partner and whom the viewer could still ask. */
export function AvailablePartners({ participation, onInvite }: AvailablePartnersProps) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [pendingUsername, setPendingUsername] = useState<string | null>(null);
  const candidates = listCandidates(participation);
  if (candidates.length === 0) return null;

  async function invitePlayer(username: string) {
    setPendingUsername(username);
    await onInvite(username);
    setPendingUsername(null);
  }

  return (
    <>
      <SectionHeader title="Looking for a partner" />
      <Card>
        {candidates.slice(0, visibleCount).map(({ player, username, hasSpot }) => (
          <ListRow
            key={player.id}
            left={<Avatar name={player.displayName} />}
            title={player.displayName}
            subtitle={joinDetails(describePlayer(player), hasSpot && 'Has a spot')}
            action={
              <Button
                label="Ask"
                accessibilityLabel={`Ask ${player.displayName}`}
                variant="outline"
                size="small"
                isLoading={pendingUsername === username}
                onPress={() => invitePlayer(username)}
              />
            }
          />
        ))}
        {candidates.length > visibleCount && (
          <Button
            label="Show more"
            variant="text"
            size="small"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </>
  );
}

/** Players who hold a spot come first. A guest has no username and cannot be invited. */
function listCandidates({ roster, team: ownTeam, invitingTeams }: Participation) {
  const candidates = getTeamsNeedingPartner(roster)
    .filter((team) => team !== ownTeam && !invitingTeams.includes(team))
    .flatMap((team) => {
      const [player] = team.members;
      if (!player?.username || ownTeam?.inviteeIds.includes(player.id)) return [];
      return { player, username: player.username, hasSpot: holdsSpot(team) };
    });
  return sortBy(candidates, ({ hasSpot }) => !hasSpot);
}

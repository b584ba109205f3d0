import type { ComponentProps } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import type { Team } from '@/domain/roster/team';
import { describeMembers } from '@/utils/roster/describeTeam';

type RowProps = Pick<
  ComponentProps<typeof ListRow>,
  'right' | 'action' | 'onPress' | 'accessibilityLabel'
>;

export function TeamRow({ team, ...rowProps }: { team: Team } & RowProps) {
  return (
    <ListRow
      left={<Avatar name={team.name} />}
      title={team.name}
      subtitle={describeMembers(team)}
      {...rowProps}
    />
  );
}

import { LIMITS } from '@/domain/core/limits';
import { TEAM_MODE_LABELS } from '@/utils/roster/describeTeam';

// Props of the fields that the team forms share.

export const PARTNER_USERNAME_FIELD = {
  name: 'partnerUsername',
  label: 'Partner’s username',
  kind: 'username',
  icon: 'at',
  autoComplete: 'off',
  hint: 'They can find it in their Profile.',
} as const;

export const TEAM_NAME_FIELD = {
  name: 'name',
  label: 'Team name (optional)',
  autoCapitalize: 'words',
  hint: 'Leave it empty to go by your first names.',
} as const;

export const TEAM_MODE_FIELD = {
  name: 'mode',
  label: 'Partners',
  options: [
    { value: 'fixed', label: TEAM_MODE_LABELS.fixed, description: 'The same two play every match' },
    {
      value: 'rotating',
      label: TEAM_MODE_LABELS.rotating,
      description: `2 to ${LIMITS.rotatingTeamSize} players take turns`,
    },
  ],
} as const;

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { MatchAction } from '@/domain/results/matchActions';

interface ActionAppearance {
  label: string;
  icon: IconName;
  /** Set for an action that revises a result, which is never the expected next step. */
  isRevision?: true;
}

const APPEARANCE_BY_ACTION: Record<MatchAction, ActionAppearance> = {
  keep_score: { label: 'Keep score', icon: 'play' },
  submit: { label: 'Enter result', icon: 'pencil-outline' },
  submit_live_score: { label: 'Submit score', icon: 'send-outline' },
  resubmit: { label: 'Change your score', icon: 'pencil-outline', isRevision: true },
  report_concession: { label: 'Report a forfeit or retirement', icon: 'flag-outline' },
  confirm: { label: 'Confirm', icon: 'check' },
  dispute: { label: 'Dispute', icon: 'flag-outline' },
  accept: { label: 'Confirm as organizer', icon: 'check' },
  set_final: { label: 'Set final score', icon: 'whistle-outline' },
  record_concession: { label: 'Record a forfeit or retirement', icon: 'flag-outline' },
  correct: { label: 'Correct the score', icon: 'pencil-outline', isRevision: true },
  void: { label: 'Clear the score', icon: 'eraser' },
};

interface MatchActionProps {
  actions: MatchAction[];
  onSelect(action: MatchAction): void;
}

export function MatchActionButtons({
  actions,
  onSelect,
  isBusy,
}: MatchActionProps & { isBusy: boolean }) {
  return (
    <ButtonRow>
      {actions.map((action) => {
        const { label, icon, isRevision } = APPEARANCE_BY_ACTION[action];
        const isMain = action === actions.at(-1);
        return (
          <Button
            key={action}
            label={label}
            icon={actions.length === 1 ? icon : undefined}
            variant={isMain && !isRevision ? 'primary' : 'outline'}
            isFlexible
            isDisabled={isBusy}
            onPress={() => onSelect(action)}
          />
        );
      })}
    </ButtonRow>
  );
}

export function MatchActionList({ actions, onSelect }: MatchActionProps) {
  if (actions.length === 0) return null;
  return (
    <Card>
      {actions.map((action) => (
        <ListRow
          key={action}
          icon={APPEARANCE_BY_ACTION[action].icon}
          tone={action === 'void' ? 'danger' : 'neutral'}
          title={APPEARANCE_BY_ACTION[action].label}
          onPress={() => onSelect(action)}
        />
      ))}
    </Card>
  );
}

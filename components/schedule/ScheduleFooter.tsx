import compact from 'lodash/compact';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ActionSheet, type SheetAction } from '@/components/ui/overlay/ActionSheet';
import type { RosterScope } from '@/domain/schedule/plannedMatch';
import type { Schedule } from '@/domain/schedule/schedule';
import type { OpenSheet } from '@/hooks/useFormSheet';

import { AddMatchSheet } from './AddMatchSheet';
import { DropoutsSheet } from './DropoutsSheet';
import { GenerateSheet } from './GenerateSheet';
import { useScheduleCommands } from './useScheduleCommands';

interface ScheduleFooterProps {
  scope: RosterScope;
  schedule: Schedule;
  openSheet: OpenSheet;
}

export function ScheduleFooter({ scope, schedule, openSheet }: ScheduleFooterProps) {
  const season = scope.competition;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { confirmPublish, confirmDiscard, isPublishing } = useScheduleCommands(season.id);
  const hasDraft = schedule.preview !== null;
  const hasManualDraft = hasDraft && schedule.generation === null;

  const addAction: SheetAction = {
    label: 'Add a match',
    icon: 'plus',
    onPress: () =>
      openSheet((state) => (
        <AddMatchSheet {...state} {...scope} draftEndsAt={schedule.preview?.endsAt} />
      )),
  };
  const menuActions = compact<SheetAction>([
    hasDraft && !hasManualDraft && addAction,
    {
      label: 'Generate a new draft',
      icon: 'autorenew',
      onPress: () => openSheet((state) => <GenerateSheet {...state} {...scope} />),
    },
    schedule.dropouts.length > 0 && {
      label: 'Drop-outs',
      description: 'Choose whether their results count',
      icon: 'account-remove-outline',
      onPress: () => openSheet((state) => <DropoutsSheet {...state} season={season} />),
    },
    hasDraft && {
      label: 'Discard the draft',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: confirmDiscard,
    },
  ]);

  return (
    <Row>
      {hasDraft ? (
        <Button
          label="Publish schedule"
          isFlexible
          isLoading={isPublishing}
          onPress={() => confirmPublish(schedule)}
        />
      ) : (
        <Button {...addAction} variant="outline" isFlexible />
      )}
      {hasManualDraft && <IconButton {...addAction} variant="outline" />}
      <IconButton
        icon="dots-horizontal"
        label="More schedule actions"
        variant="outline"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Schedule"
        actions={menuActions}
      />
    </Row>
  );
}

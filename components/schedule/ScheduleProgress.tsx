import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ScheduleJob } from '@/domain/schedule/schedule';

const TITLES: Record<ScheduleJob['type'], string> = {
  generate: 'Building the draft',
  publish: 'Publishing the schedule',
  discard: 'Discarding the draft',
};

export function ScheduleProgress({ job }: { job: ScheduleJob }) {
  const progress = job.appliedBatchCount / job.batchCount;
  return (
    <Card>
      <ListRow
        icon="calendar-sync-outline"
        title={TITLES[job.type]}
        subtitle="This carries on if you leave."
        right={<Text variant="scoreSmall">{Math.round(progress * 100)}%</Text>}
      />
      <ProgressBar progress={progress} label={TITLES[job.type]} />
    </Card>
  );
}

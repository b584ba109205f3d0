import { useLocalSearchParams } from 'expo-router';

import { TeamPickerScreen } from '@/screens/event/TeamPickerScreen';

export default function TeamPickerRoute() {
  const { id, competitionId } = useLocalSearchParams<{ id: string; competitionId?: string }>();
  return <TeamPickerScreen eventId={id} competitionId={competitionId} />;
}

import { useLocalSearchParams } from 'expo-router';

import { InviteLinkScreen } from '@/screens/invites/InviteLinkScreen';

export default function InviteRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <InviteLinkScreen key={code} inviteCode={code} />;
}

import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/format/text';
import { useConfirm } from '@/hooks/useConfirm';
import { useUnsentQueues } from '@/hooks/useMatchOutbox';
import { usePushPermission } from '@/hooks/usePush';
import { useIsOnline } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';

export function SignOutButton() {
  const confirm = useConfirm();
  const signOut = useSignOut();
  const unsentCount = useUnsentQueues().length;
  const isOnline = useIsOnline();
  const { permission } = usePushPermission();

  async function confirmSignOut() {
    const sentences = [
      unsentCount > 0 &&
        `Scores from ${formatCount(unsentCount, 'match', 'matches')} haven’t been sent yet. They stay on this phone, and are sent when you sign in here again.`,
      'Your saved schedules will be cleared from this phone.',
      !isOnline &&
        permission === 'granted' &&
        'You’re offline, so it may get your notifications until Dinkwell is next open with a connection.',
    ];
    const isConfirmed = await confirm({
      title: unsentCount > 0 ? 'Sign out with unsent scores?' : 'Sign out?',
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return <Button label="Sign out" icon="logout" variant="outline" onPress={confirmSignOut} />;
}

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useSignOut } from '@/hooks/useSignOut';

export function SignOutButton() {
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        'Your saved schedules will be cleared from this phone. Any unsent points stay here, and are sent when you sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return <Button label="Sign out" icon="logout" variant="outline" onPress={confirmSignOut} />;
}

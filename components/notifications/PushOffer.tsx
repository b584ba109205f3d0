import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { usePreference } from '@/hooks/usePreference';
import { usePushPermission } from '@/hooks/usePush';

/** Explains pushes before the system's prompt, which can be shown only once. */
export function PushOffer() {
  const { permission, isRequesting, requestPermission } = usePushPermission();
  const [isDismissed, setIsDismissed] = usePreference('isPushOfferDismissed');
  if (permission !== 'undetermined' || isDismissed) return null;

  return (
    <Card>
      <ListRow
        icon="bell-ring-outline"
        title="Never miss a match"
        subtitle="Get a reminder an hour ahead, and hear when your time or court changes."
      />
      <Row justify="flex-end" isWrapping>
        <Button label="Not now" variant="text" size="small" onPress={() => setIsDismissed(true)} />
        <Button
          label="Notify me"
          size="small"
          isLoading={isRequesting}
          onPress={requestPermission}
        />
      </Row>
    </Card>
  );
}

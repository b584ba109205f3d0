import { useRef, useTransition } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { lightTheme } from '@/constants/theme';
import { DENSE_MAX_FONT_SCALE } from '@/constants/typography';
import { describeFee } from '@/domain/discover/eventListing';
import type { SportEvent } from '@/domain/events/event';
import { joinDetails } from '@/domain/format/text';
import { useNow } from '@/hooks/useNow';
import { shareImage } from '@/services/shareImage';
import { describeEventSchedule } from '@/utils/describeEventSchedule';
import { getEventHue } from '@/utils/getEventHue';

import { InviteCodeText } from './InviteCodeText';
import { QrCode } from './QrCode';

const QR_CODE_SIZE = 160;

interface InviteFlyerSheetProps {
  event: SportEvent;
  inviteCode: string;
  inviteLink: string;
  isOpen: boolean;
  onClose(): void;
}

/** A card with a QR code, to scan from the screen or to share as a picture. */
export function InviteFlyerSheet({
  event,
  inviteCode,
  inviteLink,
  ...sheetProps
}: InviteFlyerSheetProps) {
  const now = useNow();
  const flyerRef = useRef<View>(null);
  const [isSharing, startSharing] = useTransition();

  function shareFlyer() {
    const flyer = flyerRef.current;
    if (flyer) startSharing(() => shareImage(flyer, `dinkwell-invite-${inviteCode}.png`));
  }

  return (
    <Sheet
      {...sheetProps}
      title="Invite card"
      footer={
        <Button
          label="Share card"
          icon="share-variant-outline"
          isLoading={isSharing}
          onPress={shareFlyer}
        />
      }
    >
      <View style={styles.frame}>
        {/* Android removes a view that only groups others, and then cannot capture it. */}
        <View ref={flyerRef} collapsable={false}>
          <FontScaleLimit max={DENSE_MAX_FONT_SCALE}>
            <Hero isBand hue={getEventHue(event)} style={styles.flyer}>
              <Pill label="Come play pickleball" tone="ball" />
              <Column gap="xs">
                <Text variant="title" align="center">
                  {event.name}
                </Text>
                <Text align="center">{describeEventSchedule(event, now)}</Text>
                <Text align="center">{joinDetails(event.venueName, describeFee(event))}</Text>
              </Column>
              <View
                accessible
                role="img"
                aria-label="QR code of the invite link"
                style={styles.qrCode}
              >
                <QrCode text={inviteLink} size={QR_CODE_SIZE} />
              </View>
              <Column gap="none" align="center">
                <Text variant="secondary" align="center">
                  Scan it, or enter this code in Dinkwell
                </Text>
                <InviteCodeText inviteCode={inviteCode} color="ball" />
              </Column>
            </Hero>
          </FontScaleLimit>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.hero, overflow: 'hidden' },
  flyer: { alignItems: 'center', gap: spacing.md },
  // Scanners need a light margin around the code, in the dark theme too.
  qrCode: { padding: spacing.lg, borderRadius: radii.row, backgroundColor: lightTheme.colors.card },
});

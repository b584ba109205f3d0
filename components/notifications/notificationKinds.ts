import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { NotificationKind } from '@/domain/notifications/notification';

interface KindAppearance {
  icon: IconName;
  tone: Tone;
  label: string;
  description: string;
}

export const NOTIFICATION_KINDS: Record<NotificationKind, KindAppearance> = {
  match_soon: {
    icon: 'clock-outline',
    tone: 'info',
    label: 'Match reminders',
    description: 'An hour before you play',
  },
  schedule_change: {
    icon: 'calendar-sync-outline',
    tone: 'warning',
    label: 'Schedule changes',
    description: 'New times, courts and cancellations',
  },
  result: {
    icon: 'scoreboard-outline',
    tone: 'success',
    label: 'Results',
    description: 'Scores to confirm, finals and disputes',
  },
  challenge: {
    icon: 'ladder',
    tone: 'warning',
    label: 'Ladder challenges',
    description: 'Challenges and their answers',
  },
  invite: {
    icon: 'account-plus-outline',
    tone: 'info',
    label: 'Invites',
    description: 'From partners and organizers',
  },
  registration: {
    icon: 'ticket-confirmation-outline',
    tone: 'info',
    label: 'Your spot',
    description: 'Approvals and waitlist openings',
  },
  payment: {
    icon: 'credit-card-outline',
    tone: 'success',
    label: 'Payments',
    description: 'Fees due, refunds and payouts',
  },
  announcement: {
    icon: 'bullhorn-outline',
    tone: 'info',
    label: 'Announcements',
    description: 'News from your organizers',
  },
};

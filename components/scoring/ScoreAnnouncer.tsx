import { useAnnouncement } from '@/components/ui/useAnnouncement';

/** Has the screen reader speak `message` whenever it changes. */
export function ScoreAnnouncer({ message }: { message: string }) {
  useAnnouncement(message);
  return null;
}

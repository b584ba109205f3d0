import type { HostedPage } from '@/domain/payments/hostedPage';

export interface HostedPageViewProps {
  page: HostedPage;
  /** The accessible name of the frame. */
  title: string;
  onLoad(): void;
  onError(): void;
}

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry(): void;
  title?: string;
}

export function ErrorState({ message, onRetry, title = 'We couldn’t load this' }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

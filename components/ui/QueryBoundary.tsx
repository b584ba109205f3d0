import { useContext, type ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useSession';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ScreenBody } from './screen/ScreenBody';
import { PaddedContentContext } from './screen/screenLayout';
import { SkeletonList } from './Skeleton';

interface QueryBoundaryProps<Value> {
  query: LiveQueryResult<Value>;
  children(data: NonNullable<Value>): ReactNode;
  /** Shown while loading. */
  skeleton?: ReactNode;
  /** Shown when the queried document does not exist. */
  missing?: ReactNode;
}

/** Renders a live query's data, or its loading, error, offline or missing state. */
export function QueryBoundary<Value>({ children, ...fallbackProps }: QueryBoundaryProps<Value>) {
  const isPadded = useContext(PaddedContentContext);
  const { data } = fallbackProps.query;
  if (data !== undefined && data !== null) return children(data);

  const fallback = <QueryFallback {...fallbackProps} />;
  return isPadded ? fallback : <ScreenBody>{fallback}</ScreenBody>;
}

function QueryFallback({
  query,
  skeleton = <SkeletonList />,
  missing = (
    <EmptyState
      icon="map-marker-question-outline"
      title="We couldn’t find this"
      message="It may have been removed, or the link may be out of date."
    />
  ),
}: Omit<QueryBoundaryProps<unknown>, 'children'>) {
  const isOnline = useIsOnline();
  if (query.data === null) return missing;
  if (query.errorMessage) return <ErrorState message={query.errorMessage} onRetry={query.retry} />;
  if (isOnline) return skeleton;
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title="Not saved on this phone yet"
      message="This will load by itself as soon as you’re connected again."
    />
  );
}

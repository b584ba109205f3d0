import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/ui/ErrorState';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Spinner } from '@/components/ui/Spinner';
import type { HostedPage } from '@/domain/payments/hostedPage';

import { HostedPageView } from './HostedPageView';

interface HostedPageModalProps {
  /** Null hides the modal. */
  page: HostedPage | null;
  title: string;
  subtitle: string;
  onClose(): void;
}

/** Covers the current screen without unmounting it, so that an unfinished form keeps its values. */
export function HostedPageModal({ page, title, subtitle, onClose }: HostedPageModalProps) {
  if (!page) return null;
  return (
    <Modal
      aria-label={title}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StackScreen
        title={title}
        subtitle={subtitle}
        right={<Icon name="shield-lock-outline" size={24} color="success" />}
        isScrollable={false}
        onBack={onClose}
      >
        <HostedPageLoader page={page} title={title} />
      </StackScreen>
    </Modal>
  );
}

function HostedPageLoader({ page, title }: { page: HostedPage; title: string }) {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const paddingBottom = useSafeAreaInsets().bottom;

  if (status === 'failed') {
    return (
      <ErrorState
        title="The page didn’t load"
        message="Check your connection and try again."
        onRetry={() => setStatus('loading')}
      />
    );
  }
  return (
    <Column isFlexible style={{ paddingBottom }}>
      <HostedPageView
        page={page}
        title={title}
        // An HTTP error is followed by the load event of its error page.
        onLoad={() => setStatus((current) => (current === 'loading' ? 'loaded' : current))}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <Spinner aria-label="Loading" size="large" style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
}

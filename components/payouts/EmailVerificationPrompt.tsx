import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useAuthRequest } from '@/hooks/useAuthRequest';
import {
  refreshEmailVerification,
  resendVerificationEmail,
} from '@/lib/firebase/emailVerification';
import { showSuccessToast } from '@/lib/toast';

export function EmailVerificationPrompt({ email }: { email: string | null }) {
  const resendEmail = useAuthRequest<void>(resendVerificationEmail);
  const refreshStatus = useAuthRequest<void>(refreshEmailVerification);
  const [hasChecked, setHasChecked] = useState(false);
  const errorMessage = refreshStatus.errorMessage ?? resendEmail.errorMessage;

  async function sendLink() {
    if (await resendEmail.run()) showSuccessToast('We sent you a new link.');
  }

  async function checkStatus() {
    setHasChecked(await refreshStatus.run());
  }

  return (
    <>
      <Notice
        tone={errorMessage ? 'danger' : 'warning'}
        icon="email-alert-outline"
        title={hasChecked ? 'Your e-mail isn’t verified yet' : 'Verify your e-mail first'}
        message={errorMessage ?? `Open the link we sent to ${email ?? 'you'}, then come back here.`}
      />
      <Row isWrapping>
        <Button label="Resend link" variant="outline" size="small" isFlexible onPress={sendLink} />
        <Button label="I’ve verified it" size="small" isFlexible onPress={checkStatus} />
      </Row>
    </>
  );
}

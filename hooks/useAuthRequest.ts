import type { Auth } from 'firebase/auth';
import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { getErrorMessage } from '@/lib/errorMessages';

interface AuthRequest<Input> {
  /** Never rejects. Resolves to false on failure, and while an earlier call is in flight. */
  run(input: Input): Promise<boolean>;
  /** Why the last call failed. */
  errorMessage: string | null;
}

export function useAuthRequest<Input>(
  sendRequest: (auth: Auth, input: Input) => Promise<void>,
): AuthRequest<Input> {
  const { auth } = useServices().firebase;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isInFlight = useRef(false);

  async function run(input: Input): Promise<boolean> {
    if (isInFlight.current) return false;
    isInFlight.current = true;
    setErrorMessage(null);
    try {
      await sendRequest(auth, input);
      return true;
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return false;
    } finally {
      isInFlight.current = false;
    }
  }

  return { run, errorMessage };
}

import { GoogleAuthProvider } from 'firebase/auth';

import type { IdentityProvider } from '@/lib/firebase/socialAuth';

const ID_TOKEN_CLAIMS = {
  sub: 'stand-in-google-account',
  email: 'gale.harper@example.com',
  email_verified: true,
  name: 'Gale Harper',
};

/** Skips Google's consent page. The Auth emulator accepts plain claims as an ID token. */
export const standInGoogleProvider: IdentityProvider = {
  id: 'google.com',
  requestIdentity: async () => ({
    credential: GoogleAuthProvider.credential(JSON.stringify(ID_TOKEN_CLAIMS)),
  }),
};

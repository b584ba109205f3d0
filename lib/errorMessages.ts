import { FirebaseError } from 'firebase/app';

import { CommandError } from '@/domain/core/CommandError';

const WRONG_CREDENTIALS = 'Wrong e-mail or password';
const UNREACHABLE = 'We can’t reach Dinkwell right now. Check your connection and try again.';
export const SESSION_EXPIRED = 'Your session has ended. Sign in again to continue.';
const UNEXPECTED = 'Something went wrong on our side. Please try again.';

const MESSAGES_BY_FIREBASE_CODE: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/invalid-email': 'That doesn’t look like an e-mail address.',
  'auth/email-already-in-use': 'That e-mail already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'That e-mail already has an account. Sign in the way you did before.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/password-does-not-meet-requirements':
    'Choose a longer password, with capitals, numbers and symbols.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been turned off.',
  'auth/network-request-failed': UNREACHABLE,
  'auth/user-token-expired': SESSION_EXPIRED,
  'auth/requires-recent-login': SESSION_EXPIRED,
  'functions/unauthenticated': SESSION_EXPIRED,
  // The SDK reports a failed network request as "internal".
  'functions/internal': UNREACHABLE,
  'functions/unavailable': UNREACHABLE,
  'functions/deadline-exceeded': UNREACHABLE,
  unauthenticated: SESSION_EXPIRED,
  unavailable: UNREACHABLE,
  'permission-denied': 'You don’t have access to this. It may be private, or no longer there.',
};

/** Maps any error to text for the user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof CommandError) return error.message;
  if (error instanceof FirebaseError) return MESSAGES_BY_FIREBASE_CODE[error.code] ?? UNEXPECTED;
  return UNEXPECTED;
}

export function isPermissionDenied(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}

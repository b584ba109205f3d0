import { z } from 'zod';

/** A page that the payment provider serves: checkout, or payout onboarding. */
export const hostedPageSchema = z.object({
  url: z.url(),
  /** The origins that the page may navigate to, including its own. */
  allowedOrigins: z.array(z.string()),
});
export type HostedPage = z.infer<typeof hostedPageSchema>;

/**
 * Compares by prefix, because React Native's `URL` does not parse as a web view does. The trailing
 * slash rules out a longer host, a port and user info.
 */
export function isProviderUrl({ allowedOrigins }: HostedPage, url: string): boolean {
  return allowedOrigins.some((origin) => url === origin || url.startsWith(`${origin}/`));
}

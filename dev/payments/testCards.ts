export const TEST_CARDS = {
  succeeds: '4242 4242 4242 4242',
  declines: '4000 0000 0000 0002',
  staysProcessing: '4000 0000 0000 0077',
};

/** Any number but the two listed ones is declined. */
export function getCardOutcome(cardNumber: string): 'succeeded' | 'processing' | 'declined' {
  const matchesCard = (testCard: string) =>
    cardNumber.replace(/\D/g, '') === testCard.replace(/\D/g, '');
  if (matchesCard(TEST_CARDS.succeeds)) return 'succeeded';
  return matchesCard(TEST_CARDS.staysProcessing) ? 'processing' : 'declined';
}

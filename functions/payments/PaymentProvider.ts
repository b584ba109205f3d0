/** Vendor-neutral card processing. A deployer implements it at the production entry point. */
export interface PaymentProvider {
  createPayment(
    registrationId: string,
    shareCents: number,
    options: { currency: string; idempotencyKey: string },
  ): Promise<{ providerPaymentId: string; clientSecret: string; checkoutUrl: string }>;
}

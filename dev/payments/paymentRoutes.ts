import { z } from 'zod';

import { currencySchema } from '@/domain/core/fieldSchemas';

import { renderCheckoutPage, renderOnboardingPage, renderPage } from './hostedPages';
import { API_METHODS } from './httpPaymentProvider';
import type { StandInProvider } from './StandInProvider';
import type { WebhookSender } from './WebhookSender';

export interface RouteContext {
  provider: StandInProvider;
  webhookSender: WebhookSender;
}

interface RouteResponse {
  statusCode: number;
  contentType: string;
  body: string;
}

const checkoutFormSchema = z.object({
  cardNumber: z.string(),
  deliveryCount: z.coerce.number().max(2).default(1),
});

const onboardingFormSchema = z.object({
  status: z.enum(['active', 'pending', 'needs_attention']),
  currency: currencySchema,
});

const NOT_FOUND = createHtmlResponse(renderPage('Page not found', 'Return to the app.'), 404);

/** `postBody` is null for a GET request. */
export async function routeRequest(
  context: RouteContext,
  path: string,
  postBody: string | null,
): Promise<RouteResponse> {
  const [, resource, id = ''] = path.split('/');
  if (resource === 'checkout') return serveCheckout(context, id, postBody);
  if (resource === 'onboarding') return serveOnboarding(context, id, postBody);
  if (resource === 'api' && postBody !== null) return callApiMethod(context, id, postBody);
  if (resource !== 'records') return NOT_FOUND;
  const { records } = context.provider;
  return createJsonResponse({ totals: records.getTotals(), ...records });
}

async function serveCheckout(
  { provider, webhookSender }: RouteContext,
  clientSecret: string,
  postBody: string | null,
) {
  const payment = provider.records.payments.find((item) => item.clientSecret === clientSecret);
  if (!payment) return NOT_FOUND;
  if (postBody !== null) {
    const { cardNumber, deliveryCount } = parseForm(checkoutFormSchema, postBody);
    const event = await provider.submitCard(payment.providerPaymentId, cardNumber);
    for (let count = 0; count < deliveryCount; count += 1) void webhookSender.send(event);
  }
  return createHtmlResponse(renderCheckoutPage(payment));
}

async function serveOnboarding(
  { provider, webhookSender }: RouteContext,
  accountId: string,
  postBody: string | null,
) {
  const account = provider.records.accounts.find((item) => item.accountId === accountId);
  if (!account) return NOT_FOUND;
  if (postBody === null) return createHtmlResponse(renderOnboardingPage(account));

  const fields = parseForm(onboardingFormSchema, postBody);
  void webhookSender.send(await provider.updateAccount(accountId, fields));
  return createHtmlResponse(renderPage('Details submitted', 'You can return to the app.'));
}

async function callApiMethod({ provider }: RouteContext, methodName: string, postBody: string) {
  const method = API_METHODS.find((name) => name === methodName);
  if (!method) return NOT_FOUND;
  const methodArguments = z.array(z.unknown()).parse(JSON.parse(postBody));
  return createJsonResponse(await Reflect.apply(provider[method], provider, methodArguments));
}

function parseForm<Form>(schema: z.ZodType<Form>, postBody: string): Form {
  return schema.parse(Object.fromEntries(new URLSearchParams(postBody)));
}

function createHtmlResponse(body: string, statusCode = 200): RouteResponse {
  return { statusCode, contentType: 'text/html; charset=utf-8', body };
}

function createJsonResponse(value: unknown): RouteResponse {
  return { statusCode: 200, contentType: 'application/json', body: JSON.stringify(value ?? null) };
}

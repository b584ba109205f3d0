import escape from 'lodash/escape';

import { formatExactMoney } from '@/domain/format/money';

import type { AccountRecord, PaymentRecord } from './ProviderRecords';
import { TEST_CARDS } from './testCards';

// The pages imitate a third party's site, so they do not use the app's theme.
const STYLES = `
  :root { color-scheme: light dark; --page: #fff; --text: #1a1f36; --muted: #596078;
    --line: #c9cedd; --panel: #f4f5fa; --brand: #5145cd; --on-brand: #fff }
  @media (prefers-color-scheme: dark) { :root { --page: #14151c; --text: #f2f3f8; --muted: #a3a9be;
    --line: #3a3e52; --panel: #1e202b; --brand: #b4acff; --on-brand: #17123f } }
  * { box-sizing: border-box }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif }
  main { max-width: 420px; margin: auto; padding: 20px }
  header { display: flex; justify-content: space-between; align-items: center; margin-bottom: 24px;
    color: var(--brand); font-weight: 800 }
  header span { padding: 3px 8px; border-radius: 6px; background: #ffde92; color: #5c3a00; font-size: 12px }
  h1 { margin: 0 0 4px; font-size: 30px; line-height: 1.2 }
  p { margin: 0 0 16px; color: var(--muted); overflow-wrap: anywhere }
  label { display: block; flex: 1; margin-bottom: 14px; font-size: 14px; font-weight: 600 }
  input, select, button { width: 100%; min-height: 48px; padding: 0 12px; border-radius: 8px; font: inherit; font-size: 16px }
  input, select { margin-top: 6px; border: 1px solid var(--line); background: var(--page); color: inherit; font-weight: 400 }
  button { border: 0; background: var(--brand); color: var(--on-brand); font-weight: 700; cursor: pointer }
  .row { display: flex; gap: 8px }
  aside { margin-top: 24px; padding: 14px 14px 2px; border-radius: 10px; background: var(--panel); font-size: 14px }
  aside p { margin-bottom: 8px }
  aside button { margin-bottom: 12px; padding: 0; border: 1px solid var(--line); background: var(--page); color: inherit; font-size: 14px }
`;

// A navigation inside an iframe would add an entry to the history of the app's browser tab.
const SUBMIT_SCRIPT = `
  document.forms[0].onsubmit = async (event) => {
    event.preventDefault();
    const body = new URLSearchParams(new FormData(event.target));
    const response = await fetch(location.href, { method: 'POST', body });
    document.documentElement.innerHTML = await response.text();
  };
`;

const CHECKOUT_RESULTS = {
  succeeded: ['Payment received', 'You can return to the app.'],
  processing: ['Waiting for your bank', 'This can take a minute. It is safe to close this page.'],
  declined: ['Card declined', 'You were not charged. Return to the app to try another card.'],
  cancelled: ['Checkout closed', 'You were not charged. Return to the app to start again.'],
} as const;

export function renderCheckoutPage(payment: PaymentRecord): string {
  if (payment.status !== 'open') {
    const [title, message] = CHECKOUT_RESULTS[payment.status];
    return renderPage(title, message);
  }
  const amount = formatExactMoney(payment.amountCents, payment.currency);
  return renderPage(
    amount,
    payment.description,
    `<label>Card number
      <input name="cardNumber" inputmode="numeric" autocomplete="off" required
        pattern="[0-9 ]{12,23}" placeholder="1234 1234 1234 1234"></label>
    <div class="row">
      <label>Expiry<input value="12 / 34" required></label>
      <label>Security code<input value="123" inputmode="numeric" required></label>
    </div>
    <button>Pay ${escape(amount)}</button>
    <aside>
      <p>No money moves here. Fill in a test card that:</p>
      <div class="row">
        ${renderCardButton('Succeeds', TEST_CARDS.succeeds)}
        ${renderCardButton('Declines', TEST_CARDS.declines)}
        ${renderCardButton('Is slow', TEST_CARDS.staysProcessing)}
      </div>
      <label>Webhook<select name="deliveryCount">
        <option value="1">Delivered once</option>
        <option value="2">Delivered twice</option>
        <option value="0">Lost</option>
      </select></label>
    </aside>`,
  );
}

export function renderOnboardingPage({ email, currency }: AccountRecord): string {
  // An account's currency is permanent once it is chosen.
  const currencyOptions = (currency ? [currency] : ['USD', 'CAD'])
    .map((code) => `<option>${escape(code)}</option>`)
    .join('');
  return renderPage(
    'Set up payouts',
    `Entry fees for ${email} go to this bank account.`,
    `<label>Routing number<input value="110000000" inputmode="numeric" required></label>
    <label>Account number<input value="000123456789" inputmode="numeric" required></label>
    <label>Currency<select name="currency">${currencyOptions}</select></label>
    <button>Agree and submit</button>
    <aside>
      <label>Test outcome<select name="status">
        <option value="active">Approved</option>
        <option value="pending">Still under review</option>
        <option value="needs_attention">More details needed</option>
      </select></label>
    </aside>`,
  );
}

/** `title` and `message` are text. `formHtml` is markup. */
export function renderPage(title: string, message: string, formHtml = ''): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sandbox Pay</title><style>${STYLES}</style>
    <main>
      <header>Sandbox Pay<span>TEST MODE</span></header>
      <h1>${escape(title)}</h1><p>${escape(message)}</p>
      <form method="post">${formHtml}</form>
    </main><script>${SUBMIT_SCRIPT}</script></html>`;
}

function renderCardButton(label: string, cardNumber: string): string {
  return `<button type="button" onclick="form.cardNumber.value='${cardNumber}'">${label}</button>`;
}

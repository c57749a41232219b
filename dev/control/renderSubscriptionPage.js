const CANCEL_SCRIPT = `fetch(location.pathname.replace(/\\/page$/, ''), {
  method: 'PUT',
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify({ mode: 'cancelled' }),
}).then(() => location.reload())`;

/**
 * @param {{mode: string, purchase: object | null}} customer
 * @returns {string} The HTML of the billing stand-in's subscription page.
 */
export function renderSubscriptionPage({ mode, purchase }) {
  const summary = purchase ? `${purchase.plan}, ${purchase.status}, ${mode}` : 'No subscription';
  return `<!doctype html>
<html lang="en">
<title>Test store</title>
<link rel="icon" href="data:,">
<h1>Test store</h1>
<p>${summary}</p>
<button ${purchase && mode === 'renewing' ? '' : 'disabled'}>Cancel subscription</button>
<script>document.querySelector('button').onclick = () => ${CANCEL_SCRIPT};</script>
</html>`;
}

import escapeHtml from 'escape-html';

const renderPage = (title, content) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 26rem; margin: 10vh auto; padding: 0 1rem; overflow-wrap: anywhere; }
  h1 { font-size: 1.5rem; line-height: 1.25; }
  .notice { padding: 0.75rem 1rem; border-radius: 6px; background: #2b2140; color: #f4f0ff; }
  label { display: block; margin: 1rem 0; }
  button, [type=email] { box-sizing: border-box; width: 100%; min-height: 44px; padding: 0 0.75rem;
    border: 1px solid GrayText; border-radius: 6px; font: inherit; }
  [type=checkbox] { width: 24px; height: 24px; margin: 0 0.5rem 0 0; vertical-align: top; }
  [value=allow] { border-color: transparent; background: #5b45a0; color: #fff; }
  .actions { display: flex; gap: 0.75rem; margin: 1.5rem 0; }
</style>
<main>
  <p class="notice">This is a local stand-in for development. No real account is involved.</p>
  <h1>${escapeHtml(title)}</h1>
  ${content}
</main>
</html>`;

const renderCheckbox = ({ name, label }) =>
  `<label><input type="checkbox" name="${name}" checked>${label}</label>`;

/** Renders a form that posts `email`, `decision` and each ticked choice to the page's own URL. */
export const renderConsentPage = ({ title, email, scope, choices = [] }) =>
  renderPage(
    title,
    `<form method="post">
    <label>Email <input type="email" name="email" value="${escapeHtml(email)}" required></label>
    ${choices.map(renderCheckbox).join('')}
    <div class="actions">
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="cancel" formnovalidate>Cancel</button>
    </div>
    <small>Requested scopes: ${escapeHtml(scope)}</small>
  </form>`,
  );

export const renderErrorPage = ({ code, message }) =>
  renderPage('The request is invalid', `<p>${escapeHtml(`${code}: ${message}`)}</p>`);

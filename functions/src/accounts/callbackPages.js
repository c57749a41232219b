const renderPage = (title, text) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<main style="font: 1.0625rem/1.5 system-ui; max-width: 30rem; margin: 15vh auto; padding: 1rem">
<h1 style="font-size: 1.5rem">${title}</h1>
<p>${text}</p>
</main>
</html>`;

/** Pages for visitors of the account callback who cannot be sent back to the app. */
export const CALLBACK_PAGES = Object.freeze({
  approved: renderPage(
    'Daysheaf is approved',
    'People in your organisation can now connect their mail and calendars. You can close this page.',
  ),
  notApproved: renderPage(
    'Daysheaf was not approved',
    'Nothing has changed. To approve it, open the link again and sign in as an administrator.',
  ),
  expired: renderPage(
    'This link has expired',
    'Go back to Daysheaf, open Accounts and connect the account again.',
  ),
});

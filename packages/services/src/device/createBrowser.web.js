/** @returns {import('./createBrowser.js').Browser} */
export function createBrowser() {
  return {
    accountReturnUrl: `${window.location.origin}/accounts`,
    // A pop-up would be blocked, because the URL arrives after the click.
    async openConsentPage(url) {
      window.location.assign(url);
      return {};
    },
    async openUrl(url) {
      window.open(url, '_blank', 'noreferrer');
    },
  };
}

/* global self */
// Imported by the generated service worker. The page's side is in createNotifier.web.js.

function getLinkPath({ toolId, noun, id }) {
  const segments = noun && id ? [toolId, noun, id] : [toolId];
  return `/${segments.map(encodeURIComponent).join('/')}`;
}

// The browser lists the most recently focused tab first. Firebase's sign-in pages are under /__/.
async function findAppTab() {
  const clients = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return clients.find(
    ({ frameType, url }) => frameType !== 'nested' && !new URL(url).pathname.startsWith('/__/'),
  );
}

async function sendResponse(action, request) {
  const openTab = await findAppTab();
  const tab = openTab ?? (await self.clients.openWindow(getLinkPath(request.link)));
  // A new tab receives the message once its scripts have run.
  tab?.postMessage({ type: 'notificationResponse', action, request });
  if (action === 'open') await openTab?.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(sendResponse(event.action || 'open', event.notification.data));
});

import { isSafeUrl } from '@daysheaf/core/isSafeUrl';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(\/|$))/i;

/**
 * @param {string} address A URL, host name, e-mail address or phone number, as typed.
 * @returns {string | null} Its URL, or null if it has none with a safe scheme.
 */
export function parseLinkAddress(address) {
  const text = address.trim();
  if (/^(tel:)?\+?\(?\d[\d ()-]{4,}$/i.test(text)) return `tel:${text.replace(/[^+\d]/g, '')}`;
  if (/\s/.test(text)) return null;
  if (isSafeUrl(text)) return text;
  if (SCHEME_PATTERN.test(text)) return null;
  if (/^[^@/]+@[^@/]+\.[^@/]+$/.test(text)) return `mailto:${text}`;
  return /^[^./]+\.[^./]/.test(text) ? `https://${text}` : null;
}

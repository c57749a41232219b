import { DomUtils, parseDocument } from 'htmlparser2';
import { convertHtmlToText, convertTextToHtml } from '../http/htmlText.js';

// The "meeting blob" is the part of a body that Outlook generates for an online meeting.
const BLOB_CLASS = 'me-email-text';

const isBlob = ({ name, attribs }) => name === 'div' && attribs.class?.includes(BLOB_CLASS);
const isSeparator = (element) => element && /^_{20,}$/.test(DomUtils.textContent(element).trim());

// The blob includes the separator lines around it.
function splitMeetingBlob(html) {
  const blob =
    html.includes(BLOB_CLASS) &&
    DomUtils.findOne(isBlob, parseDocument(html, { withStartIndices: true, withEndIndices: true }));
  if (!blob) return { notesHtml: html, blobHtml: '' };
  const [first, last] = [DomUtils.prevElementSibling(blob), DomUtils.nextElementSibling(blob)].map(
    (sibling) => (isSeparator(sibling) ? sibling : blob),
  );
  return {
    notesHtml: html.slice(0, first.startIndex) + html.slice(last.endIndex + 1),
    blobHtml: html.slice(first.startIndex, last.endIndex + 1),
  };
}

// In an event that is no online meeting, a blob is pasted text and the only source of its link.
function splitBody({ body, onlineMeeting }) {
  const html = body?.content ?? '';
  return onlineMeeting?.joinUrl ? splitMeetingBlob(html) : { notesHtml: html, blobHtml: '' };
}

/** Returns an event's body as plain text, without the meeting blob. */
export function readNotes(resource) {
  const { notesHtml } = splitBody(resource);
  return /html/i.test(resource.body?.contentType) ? convertHtmlToText(notesHtml) : notesHtml.trim();
}

/** Creates the body for new notes. It keeps the blob, since removing that disables the meeting. */
export function formatBody(notes, resource) {
  const { blobHtml } = splitBody(resource);
  const joinUrl = resource.onlineMeeting?.joinUrl;
  const needsLink = joinUrl && !blobHtml && !notes.includes(joinUrl);
  const html = convertTextToHtml(needsLink ? `${notes}\n\n${joinUrl}` : notes) + blobHtml;
  return { contentType: 'html', content: `<html><body>${html}</body></html>` };
}

/** Returns the body for a copy of an event, to which Outlook adds a meeting blob of its own. */
export function copyBody(resource) {
  return resource.body && { ...resource.body, content: splitBody(resource).notesHtml };
}

const MAX_TEXT_LENGTH = 200;

const shortenText = (text) => [...text.trim()].slice(0, MAX_TEXT_LENGTH).join('');

/** @type {(message: {subject: string}) => string} */
export const describeSubject = ({ subject }) => shortenText(subject) || '(No subject)';

/** @type {(message: object) => {title: string, body: string}} Its sender and its subject. */
export const describeMessage = (message) => ({
  title: shortenText(message.from.name || message.from.address) || 'Unknown sender',
  body: describeSubject(message),
});

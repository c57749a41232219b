import { TEST_LOGIN_EMAIL } from '../sampleData/index.js';

const VISIBLE_MESSAGE_COUNT = 5;

/** The test login and the latest codes that the SMTP server received. */
export default function SignInSection({ messages, onResetLimits }) {
  return (
    <fieldset>
      <legend>Sign-in codes</legend>
      <p>
        The test login <code>{TEST_LOGIN_EMAIL}</code> has a sample week. Any other address starts
        empty.
      </p>
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, code, receivedAt }) => (
        <p key={`${to} ${receivedAt}`}>
          <code>{code}</code> {to}, {new Date(receivedAt).toLocaleTimeString()}
        </p>
      ))}
      <button type="button" onClick={onResetLimits}>
        Reset the rate limits
      </button>
    </fieldset>
  );
}

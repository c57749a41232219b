import { Button, Dialog } from '@daysheaf/ui';

const SCOPE_LABELS = { this: 'This event', following: 'This and following', all: 'All events' };

/**
 * Asks which of `scopes` a change applies to. For a single event, `scopes` is empty and the button
 * `verb` confirms the change.
 */
const ConfirmChangeDialog = ({ verb, scopes, message, onConfirm, onClose }) => (
  <Dialog
    title={scopes.length > 0 ? `${verb} a repeating event` : `${verb} this event?`}
    message={message}
    actions={[
      { label: 'Cancel', onPress: onClose },
      ...(scopes.length > 0 ? [] : [{ label: verb, onPress: () => onConfirm('this') }]),
    ]}
    onClose={onClose}
  >
    {scopes.map((scope) => (
      <Button
        key={scope}
        variant="secondary"
        label={SCOPE_LABELS[scope]}
        onPress={() => onConfirm(scope)}
      />
    ))}
  </Dialog>
);

export default ConfirmChangeDialog;

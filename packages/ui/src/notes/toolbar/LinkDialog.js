import { useState } from 'react';
import TextField from '../../forms/TextField.js';
import Dialog from '../../modals/Dialog.js';
import { parseLinkAddress } from '../links.js';

const ADDRESS_ERROR = 'Enter a web address, an e-mail address or a phone number.';

/** Asks for a link's address and, without `hasText`, its text. `onClose` receives a saved link. */
const LinkDialog = ({ url, hasText, onClose }) => {
  const [address, setAddress] = useState(url);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedUrl = parseLinkAddress(address);

  function saveLink() {
    setIsSubmitted(true);
    if (parsedUrl) onClose({ url: parsedUrl, text: text.trim() || address.trim() });
  }

  return (
    <Dialog
      title={url ? 'Edit link' : 'Add link'}
      actions={[
        { label: 'Cancel', onPress: () => onClose() },
        { label: 'Save link', onPress: saveLink },
      ]}
      onClose={() => onClose()}
    >
      <TextField
        label="Address"
        value={address}
        error={isSubmitted && !parsedUrl ? ADDRESS_ERROR : undefined}
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        blurOnSubmit={false}
        onChangeText={setAddress}
        onSubmitEditing={saveLink}
      />
      {!hasText && (
        <TextField
          label="Text to show (optional)"
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveLink}
        />
      )}
    </Dialog>
  );
};

export default LinkDialog;

import { LAYOUT } from '@daysheaf/config';
import {
  formatRecipient,
  isValidMailAddress,
  listDistinctRecipients,
  parseRecipients,
} from '@daysheaf/core/mail';
import { selectAddressSuggestions } from '@daysheaf/store/mail';
import { createStylesHook, ListRow } from '@daysheaf/ui';
import { Avatar, PlainInput } from '@daysheaf/ui/mail';
import isEqual from 'fast-deep-equal';
import { useId, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { useSelector } from 'react-redux';
import HeaderRow from './HeaderRow.js';
import RecipientChip from './RecipientChip.js';

// Phones have no role for a list of options.
const LIST_ROLE = Platform.select({ web: 'listbox', default: 'list' });

// Several addresses at once were pasted.
function isEntryComplete(text) {
  const isInQuotes = text.split('"').length % 2 === 0;
  const validCount = parseRecipients(text).filter(({ address }) =>
    isValidMailAddress(address),
  ).length;
  return !isInQuotes && (/[,;\n]$/.test(text) || validCount > (text.endsWith(' ') ? 0 : 1));
}

/** To, Cc or Bcc: chips, and an input that suggests addresses from the cached mail. */
const RecipientField = ({ label, field, draft, error, autoFocus, onChange }) => {
  const styles = useStyles();
  const listId = useId();
  const inputRef = useRef(null);
  const [chosenIndex, setChosenIndex] = useState(null);
  const recipients = draft[field];
  const text = draft.typedRecipients[field];
  const query = text.trim();

  const matches = useSelector(
    (state) => (query ? selectAddressSuggestions(state, query) : []),
    isEqual,
  );
  const suggestions = listDistinctRecipients(
    matches,
    recipients.map(({ address }) => address),
  );
  // Enter must not replace a complete address with a longer one that starts with it.
  const activeIndex = chosenIndex ?? (isValidMailAddress(query) ? -1 : 0);
  const activeSuggestion = suggestions[activeIndex];

  const setValue = (newRecipients, newText = '') => {
    setChosenIndex(null);
    onChange({
      [field]: listDistinctRecipients(newRecipients),
      typedRecipients: { [field]: newText },
    });
  };
  const addRecipients = (newRecipients) => setValue([...recipients, ...newRecipients]);
  const addTypedRecipients = () => text && addRecipients(parseRecipients(text));
  const acceptInput = () =>
    activeSuggestion ? addRecipients([activeSuggestion]) : addTypedRecipients();
  const listOthers = (recipient) => recipients.filter((other) => other !== recipient);
  const setValueAndFocus = (...value) => {
    inputRef.current.focus();
    setValue(...value);
  };

  const handleKeyPress = (event) => {
    const { key, repeat: isRepeat } = event.nativeEvent;
    if (key === 'Backspace' && !text && !isRepeat && recipients.length > 0) {
      setValue(recipients.slice(0, -1));
    } else if (key === 'Tab' && activeSuggestion) {
      event.preventDefault();
      acceptInput();
    } else if ((key === 'ArrowDown' || key === 'ArrowUp') && suggestions.length > 0) {
      event.preventDefault();
      const index = key === 'ArrowDown' ? activeIndex + 1 : Math.max(activeIndex, 0) - 1;
      setChosenIndex((index + suggestions.length) % suggestions.length);
    }
  };

  return (
    <View role="group" aria-label={`${label} recipients`}>
      <HeaderRow label={label} error={error}>
        <View style={styles.entries}>
          {recipients.map((recipient) => (
            <RecipientChip
              key={recipient.address}
              recipient={recipient}
              onEdit={() =>
                setValueAndFocus(
                  [...listOthers(recipient), ...parseRecipients(text)],
                  formatRecipient(recipient),
                )
              }
              onRemove={() => setValueAndFocus(listOthers(recipient), text)}
            />
          ))}
          <PlainInput
            ref={inputRef}
            label={label}
            role="combobox"
            aria-autocomplete="list"
            aria-expanded={suggestions.length > 0}
            aria-controls={listId}
            aria-activedescendant={activeSuggestion && `${listId}-${activeIndex}`}
            aria-invalid={Boolean(error)}
            value={text}
            autoFocus={autoFocus}
            // A browser's e-mail input would trim spaces and change international domains.
            inputMode={Platform.OS === 'web' ? 'text' : 'email'}
            autoCapitalize="none"
            autoCorrect={false}
            blurOnSubmit={false}
            onChangeText={(newText) =>
              isEntryComplete(newText)
                ? addRecipients(parseRecipients(newText))
                : setValue(recipients, newText)
            }
            onKeyPress={handleKeyPress}
            onSubmitEditing={acceptInput}
            onBlur={addTypedRecipients}
            style={[styles.input, text !== '' && styles.filledInput]}
          />
        </View>
      </HeaderRow>
      {suggestions.length > 0 && (
        <View
          id={listId}
          role={LIST_ROLE}
          aria-label="Suggestions"
          // The input keeps the focus, since losing it would turn the typed text into a recipient.
          onMouseDown={(event) => event.preventDefault()}
        >
          {suggestions.map((suggestion, index) => (
            <ListRow
              key={suggestion.address}
              id={`${listId}-${index}`}
              role="option"
              tabIndex={-1}
              aria-selected={index === activeIndex}
              activeStyle={index === activeIndex && styles.activeSuggestion}
              leading={<Avatar name={suggestion.name || suggestion.address} />}
              title={suggestion.name || suggestion.address}
              description={suggestion.name ? suggestion.address : undefined}
              onPress={() => addRecipients([suggestion])}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  // The empty input reaches into this padding, so it never needs a line of its own.
  entries: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', paddingRight: LAYOUT.touchTarget },
  input: { flexGrow: 1, width: LAYOUT.touchTarget, marginRight: -LAYOUT.touchTarget },
  filledInput: { width: 200 },
  activeSuggestion: { backgroundColor: colours.accentFaintFill },
}));

export default RecipientField;

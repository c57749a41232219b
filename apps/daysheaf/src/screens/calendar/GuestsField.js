import { IconButton, ListGroup, ListRow, Stack, TextField } from '@daysheaf/ui';
import { useState } from 'react';
import { findGuestError, listGuests } from './eventFormValues.js';

/** An event's guests. Enter adds the typed addresses, and so does saving the event. */
const GuestsField = ({ form: { values, errors, hasSubmitted, setValues } }) => {
  const { guests, guestText } = values;
  const [isRefused, setIsRefused] = useState(false);

  const addGuests = () => {
    const isValid = !findGuestError(guestText);
    setIsRefused(!isValid);
    if (isValid) setValues({ guests: listGuests(values), guestText: '' });
  };

  return (
    <Stack>
      <TextField
        label="Guests"
        placeholder="Add email addresses"
        value={guestText}
        error={errors.guests ?? (hasSubmitted || isRefused ? errors.guestText : undefined)}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        blurOnSubmit={false}
        onChangeText={(text) => setValues({ guestText: text })}
        onSubmitEditing={addGuests}
      />
      {guests.length > 0 && (
        <ListGroup>
          {guests.map((email) => (
            <ListRow
              key={email}
              icon="person-outline"
              title={email}
              accessory={
                <IconButton
                  icon="close"
                  label={`Remove ${email}`}
                  onPress={() => setValues({ guests: guests.filter((guest) => guest !== email) })}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Stack>
  );
};

export default GuestsField;

import { RADII, SPACING } from '@daysheaf/config';
import { Icon, ListRow, Text, Touchable } from '@daysheaf/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import HeaderRow from './HeaderRow.js';

/** The account that sends a message. It expands into the choice among `accounts`. */
const FromField = ({ accounts, accountId, onChange }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const account = accounts.find(({ id }) => id === accountId);
  const valueText = account?.address ?? 'Choose an account';
  const advice = accounts.length > 0 ? 'Choose another one.' : 'Add one in Accounts to send it.';

  const chooseAccount = (id) => {
    setIsExpanded(false);
    if (id !== accountId) onChange({ accountId: id });
  };

  return (
    <>
      <HeaderRow
        label="From"
        error={account ? undefined : `This draft’s account is no longer connected. ${advice}`}
      >
        <Touchable
          aria-label={`From: ${valueText}`}
          aria-expanded={isExpanded}
          disabled={accounts.length === 0}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.button}
        >
          <Text numberOfLines={1} style={styles.value}>
            {valueText}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="textMuted" />
        </Touchable>
      </HeaderRow>
      {isExpanded && (
        <View role="radiogroup" aria-label="From">
          {accounts.map(({ id, address, label, status }) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === accountId}
              overline={label !== address && label}
              title={address}
              description={status === 'needsReauth' && 'Needs reconnecting'}
              {...(id === accountId && { tone: 'accent', trailingIcon: 'checkmark' })}
              onPress={() => chooseAccount(id)}
            />
          ))}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.ms,
    borderRadius: RADII.tag,
  },
  value: { flex: 1 },
});

export default FromField;

import { SPACING } from '@daysheaf/config';
import { ListRow, Stack } from '@daysheaf/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

/** A `ListRow` that shows and hides its `children`. */
const DisclosureRow = ({ children, ...rowProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        aria-expanded={isOpen}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Stack style={styles.content}>{children}</Stack>}
    </>
  );
};

const styles = StyleSheet.create({
  content: { padding: SPACING.md, paddingTop: SPACING.xs },
});

export default DisclosureRow;

import { RADII, SPACING } from '@daysheaf/config';
import { Icon, Text, Touchable } from '@daysheaf/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import SyncDialog from './SyncDialog.js';
import { useSyncSummary } from './useSyncSummary.js';

const SyncStatusButton = () => {
  const { icon, tone, label, explanation } = useSyncSummary();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Sync status: ${label}`}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      >
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {isDialogOpen && (
        <SyncDialog explanation={explanation} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});

export default SyncStatusButton;

import { LAYOUT, SPACING } from '@daysheaf/config';
import { createStylesHook, Notice, Stack, usePaneFocus } from '@daysheaf/ui';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../context/ServicesContext.js';
import { useRingSound } from './useRingSound.js';

function blockBackButton() {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => subscription.remove();
}

/**
 * The frame of a sounding ring: it plays `soundId`, keeps the screen awake, and shows `answers` under
 * `children`. The focus starts on the view, where no key answers it.
 */
const RingingView = ({ title, soundId, answers, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { screenWakeLock } = useServices();
  const { isBlocked, retryPlayback } = useRingSound(soundId);
  const screenRef = useRef(null);
  usePaneFocus(screenRef, true);
  useEffect(() => screenWakeLock.acquire(), [screenWakeLock]);
  useEffect(blockBackButton, []);

  return (
    <View
      ref={screenRef}
      role="alertdialog"
      aria-modal
      aria-label={`${title} is ringing`}
      tabIndex={-1}
      onKeyDown={retryPlayback}
      onPointerUp={retryPlayback}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {children}
        {isBlocked && (
          <Notice
            severity="warning"
            message="Your browser is keeping the sound off. Press anywhere to hear it."
            style={styles.fullWidth}
          />
        )}
      </ScrollView>
      <Stack gap="md" style={styles.buttons}>
        {answers}
      </Stack>
    </View>
  );
};

const COLUMN = { width: '100%', maxWidth: LAYOUT.formMaxWidth, alignSelf: 'center' };

const useStyles = createStylesHook((colours) => ({
  screen: {
    flex: 1,
    backgroundColor: colours.accentFaintFill,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  content: {
    ...COLUMN,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  fullWidth: { width: '100%' },
  buttons: { ...COLUMN, padding: SPACING.lg },
}));

export default RingingView;

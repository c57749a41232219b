import { LIMITS, RADII, SPACING } from '@daysheaf/config';
import {
  Button,
  createStylesHook,
  Icon,
  Notice,
  ScrollPage,
  Stack,
  Text,
  useFormatter,
  useIsWideLayout,
  useLatestHandler,
} from '@daysheaf/ui';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../../context/ServicesContext.js';
import { useIsScreenVisible } from '../../../shared/useIsScreenVisible.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { describeOutcome } from './importTexts.js';
import { InterruptedImports, RecentImports } from './RecentImports.js';
import SourceGuide from './SourceGuide.js';

function useFileChoice(session) {
  const { fileSystem } = useServices();
  const dispatch = useReportingDispatch();
  const isVisible = useIsScreenVisible();
  const [isDragging, setIsDragging] = useState(false);
  const startWith = useLatestHandler((pendingFiles) =>
    dispatch(async () => {
      const files = await pendingFiles;
      if (files.length > 0) await session.start(files);
    }),
  );
  useEffect(() => {
    if (!isVisible) return undefined;
    return fileSystem.subscribeToDrops({ onDragChange: setIsDragging, onDrop: startWith });
  }, [fileSystem, isVisible, startWith]);
  return {
    isDragging,
    chooseFiles: () => startWith(fileSystem.pickFiles()),
    chooseDirectory: () => startWith(fileSystem.pickDirectory()),
  };
}

/** The choice of files, earlier imports, and how to export from each app. */
const ImportStart = ({ session, snapshot }) => {
  const styles = useStyles();
  const formatter = useFormatter();
  const { isDragging, chooseFiles, chooseDirectory } = useFileChoice(session);
  const canDrop = useIsWideLayout() && Platform.OS === 'web';
  const { outcome, otherTabImportId } = snapshot;

  return (
    <ScrollPage>
      {outcome && <Notice {...describeOutcome(outcome, formatter)} />}
      {otherTabImportId && <Notice message="An import is running in another tab." />}
      <InterruptedImports session={session} snapshot={snapshot} />
      <Stack
        gap="ms"
        style={[styles.target, canDrop && styles.dashed, isDragging && styles.active]}
      >
        <Icon name="enter-outline" size={32} tone="accent" />
        <Stack gap="xs">
          <Text variant="subtitle" headingLevel={2} isCentred>
            {isDragging ? 'Drop to see a preview' : 'Bring your tasks, notes and events'}
          </Text>
          <Text variant="small" tone="textMuted" isCentred>
            {canDrop ? 'Drop or choose' : 'Choose'} files, a zip or a folder, up to{' '}
            {formatter.formatByteCount(LIMITS.importFileBytes)} a file. You’ll see a preview first.
          </Text>
        </Stack>
        <Stack direction="wrap" style={styles.buttons}>
          <Button label="Choose files" onPress={chooseFiles} />
          <Button variant="plain" label="Choose a folder" onPress={chooseDirectory} />
        </Stack>
      </Stack>
      <RecentImports session={session} snapshot={snapshot} />
      <SourceGuide />
    </ScrollPage>
  );
};

const useStyles = createStylesHook((colours) => ({
  target: {
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADII.card,
    backgroundColor: colours.card,
  },
  dashed: { borderStyle: 'dashed', borderColor: colours.controlBorder },
  active: { borderColor: colours.accent, backgroundColor: colours.accentFaintFill },
  buttons: { justifyContent: 'center' },
}));

export default ImportStart;

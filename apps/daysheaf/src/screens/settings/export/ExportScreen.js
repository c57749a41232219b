import { ListGroup, ListRow, ScrollPage, Stack, Text } from '@daysheaf/ui';
import MenuScreenTitleBar from '../../../shared/MenuScreenTitleBar.js';
import PageRow from '../PageRow.js';
import ExportPanel from './ExportPanel.js';
import { useExport } from './useExport.js';

const CONTENTS = [
  {
    icon: 'archive-outline',
    title: 'A complete backup',
    description: 'Every tool’s items, your settings and Trash, to restore in any Daysheaf account',
  },
  {
    icon: 'document-text-outline',
    title: 'Notes as Markdown',
    description: 'In their folders, with their images',
  },
  {
    icon: 'calendar-outline',
    title: 'Calendars as .ics files',
    description: 'Those that you made or imported, for any calendar app',
  },
  {
    icon: 'checkmark-circle-outline',
    title: 'Tasks as CSV',
    description: 'For a spreadsheet or another task app',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Locked notes, still encrypted',
    description:
      'After a restore, they open with today’s passcode or recovery code. Their titles and the rest of the zip aren’t encrypted, so keep it private.',
  },
];

const ExportScreen = () => {
  const exportState = useExport();
  return (
    <>
      <MenuScreenTitleBar title="Export" parentId="settings" />
      <ScrollPage>
        <Stack gap="md">
          <Text>
            Save your data as one zip, to keep as a backup or to take to another app. It works
            offline too.
          </Text>
          <ExportPanel exportState={exportState} />
        </Stack>
        <Stack>
          <ListGroup title="In the zip">
            {CONTENTS.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </ListGroup>
          <Text variant="small" tone="textMuted">
            Mail and connected calendars stay with their providers. Passwords, your plan and what is
            kept only on this device, such as mail drafts and timers, aren’t included.
          </Text>
        </Stack>
        <ListGroup>
          <PageRow
            pageId="import"
            icon="refresh-outline"
            title="Restore a backup"
            description="Choose the zip under Import. Newer work is kept."
          />
        </ListGroup>
      </ScrollPage>
    </>
  );
};

export default ExportScreen;

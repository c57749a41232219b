import { ListGroup, ListRow, ScrollPage, Section, SegmentedControl, Text } from '@daysheaf/ui';
import { useToolEditor } from '../../context/ToolEditorContext.js';
import MenuScreenTitleBar from '../../shared/MenuScreenTitleBar.js';
import { FOCUS_OPTIONS } from '../../shared/profileOptions.js';
import { useProfile } from '../../shared/useProfile.js';
import { useSortedTools } from '../../shared/useSortedTools.js';
import { useThemeMode } from '../../shared/useThemeMode.js';
import AccountGroup from './AccountGroup.js';
import DataGroup from './DataGroup.js';
import DateTimeGroup from './DateTimeGroup.js';
import LockGroup from './LockGroup.js';
import NotificationsGroup from './NotificationsGroup.js';
import PageRow from './PageRow.js';
import PlanGroup from './PlanGroup.js';
import WakeTimeRow from './WakeTimeRow.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const SettingsScreen = () => {
  const { themeMode, setThemeMode } = useThemeMode();
  const [{ focus }, updateProfile] = useProfile();
  const openToolEditor = useToolEditor();
  const pinnedTitles = useSortedTools()
    .filter(({ isPinned }) => isPinned)
    .map(({ title }) => title);

  return (
    <>
      <MenuScreenTitleBar title="Settings" />
      <ScrollPage>
        <AccountGroup />
        <PlanGroup />
        <Section title="Appearance">
          <SegmentedControl
            label="Appearance"
            options={THEME_OPTIONS}
            value={themeMode}
            onChange={setThemeMode}
          />
        </Section>
        <Section title="Main focus">
          <SegmentedControl
            label="Main focus"
            options={FOCUS_OPTIONS}
            value={focus}
            onChange={(value) => updateProfile({ focus: value })}
          />
          <Text variant="small" tone="textMuted">
            {FOCUS_OPTIONS.find(({ value }) => value === focus).description}
          </Text>
        </Section>
        <ListGroup title="General">
          <ListRow
            icon="grid-outline"
            title="Pin and reorder tools"
            description={
              pinnedTitles.length > 0 ? `Pinned: ${pinnedTitles.join(', ')}` : 'None pinned'
            }
            trailingIcon="chevron-forward"
            onPress={openToolEditor}
          />
          <WakeTimeRow />
        </ListGroup>
        <DateTimeGroup />
        <LockGroup />
        <NotificationsGroup />
        <DataGroup />
        <ListGroup>
          <PageRow
            pageId="about"
            icon="information-circle-outline"
            title="About Daysheaf"
            description="Version, privacy and licences"
          />
        </ListGroup>
      </ScrollPage>
    </>
  );
};

export default SettingsScreen;

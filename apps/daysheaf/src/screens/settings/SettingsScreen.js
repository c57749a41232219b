import {
  ListGroup,
  ListRow,
  ScrollPage,
  Section,
  SegmentedControl,
  Text,
  Toggle,
} from '@daysheaf/ui';
import Constants from 'expo-constants';
import { useToolEntries, useTools } from '../../context/ToolsContext.js';
import MenuScreenTitleBar from '../../shared/MenuScreenTitleBar.js';
import { FOCUS_OPTIONS, togglePinnedTool } from '../../shared/profileOptions.js';
import { useProfile } from '../../shared/useProfile.js';
import { useThemeMode } from '../../shared/useThemeMode.js';
import AccountGroup from './AccountGroup.js';
import LockGroup from './LockGroup.js';
import NotificationsGroup from './NotificationsGroup.js';
import WakeTimeRow from './WakeTimeRow.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const SettingsScreen = () => {
  const { themeMode, setThemeMode } = useThemeMode();
  const [{ focus, pinnedTools }, updateProfile] = useProfile();

  return (
    <>
      <MenuScreenTitleBar title="Settings" />
      <ScrollPage>
        <AccountGroup />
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
        <ListGroup title="Pinned tools">
          {useTools().map(({ id, title, icon }) => (
            <ListRow
              key={id}
              icon={`${icon}-outline`}
              title={title}
              accessory={
                <Toggle
                  label={`Pin ${title}`}
                  isOn={pinnedTools.includes(id)}
                  onChange={() => updateProfile({ pinnedTools: togglePinnedTool(pinnedTools, id) })}
                />
              }
            />
          ))}
        </ListGroup>
        <ListGroup title="General">
          <WakeTimeRow />
          {useToolEntries('settingsRows').map(({ id, Row }) => (
            <Row key={id} />
          ))}
        </ListGroup>
        <LockGroup />
        <NotificationsGroup />
        <Text variant="small" tone="textMuted" isCentred>
          Daysheaf {Constants.expoConfig?.version}
        </Text>
      </ScrollPage>
    </>
  );
};

export default SettingsScreen;

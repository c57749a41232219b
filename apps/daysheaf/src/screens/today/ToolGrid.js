import { SPACING } from '@daysheaf/config';
import { selectProfile } from '@daysheaf/store';
import { Card, Icon, Section, Stack, Text, Touchable } from '@daysheaf/ui';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTools } from '../../context/ToolsContext.js';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { sortPinnedFirst } from '../../shared/profileOptions.js';

const ToolTile = ({ tool: { id, title, description, icon, useSummary }, isPinned }) => {
  const { openTool } = useAppNavigation();
  const summary = useSummary() ?? description;
  return (
    <Card style={styles.tile}>
      <Touchable
        aria-label={[title, isPinned && 'pinned', summary].filter(Boolean).join(', ')}
        onPress={() => openTool(id)}
        style={styles.content}
      >
        <Stack direction="row" style={styles.icons}>
          <Icon name={`${icon}-outline`} size={28} tone="accent" />
          {isPinned && <Icon name="bookmark" size={16} tone="textMuted" />}
        </Stack>
        <View>
          <Text variant="label">{title}</Text>
          <Text variant="small" tone="textMuted" numberOfLines={1}>
            {summary}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
};

/** A tile for each tool, pinned ones first. */
const ToolGrid = () => {
  const { pinnedTools } = useSelector(selectProfile);
  const tools = sortPinnedFirst(useTools(), pinnedTools);
  return (
    <Section title="Tools">
      <Stack direction="wrap" style={styles.grid}>
        {tools.map((tool) => (
          <ToolTile key={tool.id} tool={tool} isPinned={pinnedTools.includes(tool.id)} />
        ))}
      </Stack>
    </Section>
  );
};

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: 150 },
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  icons: { justifyContent: 'space-between' },
});

export default ToolGrid;

import { SPACING } from '@daysheaf/config';
import {
  Card,
  Icon,
  Section,
  Stack,
  Text,
  TileGrid,
  Touchable,
  useIsWideLayout,
} from '@daysheaf/ui';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToolEditor } from '../../context/ToolEditorContext.js';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useSortedTools } from '../../shared/useSortedTools.js';

const MIN_TILE_WIDTHS = { narrow: 140, wide: 176 };

const ToolTile = memo(function ToolTile({ id, title, description, icon, useSummary, isPinned }) {
  const { openTool } = useAppNavigation();
  const summary = useSummary() ?? description;
  return (
    <Card style={styles.tile}>
      <Touchable
        aria-label={[title, isPinned && 'pinned', summary].filter(Boolean).join(', ')}
        onPress={() => openTool(id)}
        style={styles.content}
      >
        <Stack direction="row">
          <Icon name={`${icon}-outline`} tone="accent" />
          <Text variant="label">{title}</Text>
        </Stack>
        <Text variant="small" tone="textMuted" numberOfLines={2}>
          {summary}
        </Text>
        {isPinned && (
          <View style={styles.pinMark}>
            <Icon name="bookmark" size={16} tone="textMuted" />
          </View>
        )}
      </Touchable>
    </Card>
  );
});

/** A tile for each tool, in the user's order. */
const ToolGrid = () => {
  const action = { label: 'Edit', accessibleName: 'Edit tools', onPress: useToolEditor() };
  return (
    <Section title="Tools" action={action}>
      <TileGrid minTileWidth={MIN_TILE_WIDTHS[useIsWideLayout() ? 'wide' : 'narrow']}>
        {useSortedTools().map((tool) => (
          <ToolTile key={tool.id} {...tool} />
        ))}
      </TileGrid>
    </Section>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.ms },
  pinMark: { position: 'absolute', top: -2, right: SPACING.xs },
});

export default ToolGrid;

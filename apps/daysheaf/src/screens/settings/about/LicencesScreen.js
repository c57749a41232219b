import { SPACING } from '@daysheaf/config';
import { BottomSheet, Button, Card, ListRow, Stack, StatusMessage, Text } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import MenuScreenTitleBar from '../../../shared/MenuScreenTitleBar.js';
import { useLoadedValue } from '../../../shared/useLoadedValue.js';
import { CREDITS } from './credits.js';

async function loadRows() {
  const { packages, paragraphs } = (await import('./licences.generated.json')).default;
  const getParagraphs = (packageName) =>
    packages
      .find(({ name }) => name === packageName)
      ?.paragraphIndexes.map((index) => paragraphs[index]) ?? [];
  return [...CREDITS, ...packages].map(({ name, licence, notice, textOfPackage = name }) => ({
    key: name,
    type: 'licence',
    name,
    licence,
    listParagraphs: () => [
      notice ?? `Source code: https://www.npmjs.com/package/${name}`,
      ...getParagraphs(textOfPackage),
    ],
  }));
}

const LicenceList = () => {
  const { value: rows, failure } = useLoadedValue(loadRows);
  const [openRow, setOpenRow] = useState(null);
  if (failure) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title="The licences didn’t load"
        description="Check your connection and try again."
      >
        <Button label="Try again" onPress={failure.retry} />
      </StatusMessage>
    );
  }
  if (!rows) return <StatusMessage />;

  const renderRow = (row) => (
    <Card style={row === rows[0] && styles.firstRow}>
      <ListRow
        title={row.name}
        description={row.licence}
        trailingIcon="chevron-forward"
        onPress={() => setOpenRow(row)}
      />
    </Card>
  );
  return (
    <>
      <VirtualList rows={rows} renderRow={renderRow} />
      {openRow && (
        <BottomSheet title={openRow.name} onClose={() => setOpenRow(null)}>
          <Stack tabIndex={0} gap="ms">
            {openRow.listParagraphs().map((paragraph, index) => (
              <Text key={index} variant="small" selectable>
                {paragraph}
              </Text>
            ))}
          </Stack>
        </BottomSheet>
      )}
    </>
  );
};

const LicencesScreen = () => (
  <>
    <MenuScreenTitleBar parentId="about" title="Open-source licences" />
    <LicenceList />
  </>
);

const styles = StyleSheet.create({
  firstRow: { marginTop: SPACING.md },
});

export default LicencesScreen;

import { SPACING } from '@daysheaf/config';
import { ListGroup, Text } from '@daysheaf/ui';
import { StyleSheet, View } from 'react-native';
import DisclosureRow from './DisclosureRow.js';
import { IMPORT_SOURCES } from './importSources.js';

const SourceGuide = () => (
  <ListGroup title="How to get your files">
    {IMPORT_SOURCES.map(({ name, icon, contents, steps, remark }) => (
      <DisclosureRow key={name} icon={icon} title={name} description={contents}>
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <Text variant="smallLabel" tone="accent" isCentred style={styles.number}>
              {index + 1}
            </Text>
            <Text variant="small" selectable style={styles.text}>
              {step}
            </Text>
          </View>
        ))}
        {remark && (
          <Text variant="small" tone="textMuted" style={styles.remark}>
            {remark}
          </Text>
        )}
      </DisclosureRow>
    ))}
  </ListGroup>
);

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.ms },
  number: { minWidth: 20 },
  text: { flex: 1 },
  remark: { paddingLeft: SPACING.xl },
});

export default SourceGuide;

import { RADII, SPACING } from '@daysheaf/config';
import { Button, createStylesHook, Stack, Text } from '@daysheaf/ui';
import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext.js';
import { useScreenProtection } from '../../../shared/useScreenProtection.js';

const COPY_RESULTS = {
  copied: 'Copied. Paste it somewhere safe outside Daysheaf.',
  failed: 'It couldn’t be copied. Write it down instead.',
};

const RecoveryCode = ({ code }) => {
  const styles = useStyles();
  const { clipboard } = useServices();
  const [copyResult, setCopyResult] = useState(null);
  useScreenProtection(true);

  const copyCode = async () =>
    setCopyResult((await clipboard.copyText(code).catch(() => false)) ? 'copied' : 'failed');

  return (
    <Stack style={styles.box}>
      <Text variant="subtitle" isCentred selectable>
        {code}
      </Text>
      <Button variant="secondary" icon="copy-outline" label="Copy" onPress={copyCode} />
      {copyResult && (
        <Text role="status" variant="small" tone="textMuted" isCentred>
          {COPY_RESULTS[copyResult]}
        </Text>
      )}
    </Stack>
  );
};

const useStyles = createStylesHook((colours) => ({
  box: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colours.accentFaintFill },
}));

export default RecoveryCode;

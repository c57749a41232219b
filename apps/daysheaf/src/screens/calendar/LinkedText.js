import { Text } from '@daysheaf/ui';
import { tokenize } from 'linkifyjs';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';

const isWebLink = (token) => token.isLink && /^https?:\/\//i.test(token.toString());

/** Selectable text whose web addresses open in the browser. */
const LinkedText = ({ text }) => {
  const { browser } = useServices();
  const tokens = useMemo(() => tokenize(text), [text]);
  const renderLink = (url, index) => (
    <Text
      key={index}
      role="link"
      tone="accent"
      style={styles.link}
      onPress={() => browser.openUrl(url)}
      onKeyDown={({ key }) => key === 'Enter' && browser.openUrl(url)}
    >
      {url}
    </Text>
  );
  return (
    <Text selectable>
      {tokens.map((token, index) =>
        isWebLink(token) ? renderLink(token.toString(), index) : token.toString(),
      )}
    </Text>
  );
};

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

export default LinkedText;

import { Text } from '@daysheaf/ui';
import { LinkifyIt } from 'linkify-it';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';

// The note editor's chunk has linkifyjs. Importing it here too would load it at start-up.
const linkify = new LinkifyIt();

const findWebLinks = (text) =>
  (linkify.match(text) ?? []).filter(({ schema }) => schema.startsWith('http'));

/** Selectable text whose web addresses open in the browser. */
const LinkedText = ({ text }) => {
  const { browser } = useServices();
  const links = useMemo(() => findWebLinks(text), [text]);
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
      {links.flatMap((link, index) => [
        text.slice(links[index - 1]?.lastIndex, link.index),
        renderLink(link.raw, index),
      ])}
      {text.slice(links.at(-1)?.lastIndex)}
    </Text>
  );
};

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

export default LinkedText;

import { getOrCompute } from '@daysheaf/core';
import { Button, ListGroup, ListRow, Section, Stack, Text, useFormatter } from '@daysheaf/ui';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import DisclosureRow from './DisclosureRow.js';

const REASONS_PER_PAGE = 10;
const TITLES_PER_PAGE = 25;

// The reasons that concern the most items come first.
function groupByReason(remarks) {
  const titlesByReason = new Map();
  for (const { title, explanation } of remarks) {
    getOrCompute(titlesByReason, explanation, () => []).push(title || 'Untitled');
  }
  return [...titlesByReason].sort(([, left], [, right]) => right.length - left.length);
}

function usePages(items, pageSize, noun) {
  const { formatNumber } = useFormatter();
  const [start, setStart] = useState(0);
  const end = Math.min(start + pageSize, items.length);
  const pager = items.length > pageSize && (
    <Stack role="group" aria-label={`Pages of ${noun}`} direction="row">
      <Button
        variant="plain"
        label="Previous"
        isDisabled={start === 0}
        onPress={() => setStart(start - pageSize)}
      />
      <Text variant="small" tone="textMuted" aria-live="polite" isCentred style={styles.range}>
        {`${formatNumber(start + 1)}–${formatNumber(end)} of ${formatNumber(items.length)}`}
      </Text>
      <Button
        variant="plain"
        label="Next"
        isDisabled={end === items.length}
        onPress={() => setStart(end)}
      />
    </Stack>
  );
  return [items.slice(start, end), pager];
}

const ReasonRow = ({ explanation, titles }) => {
  const { formatCount } = useFormatter();
  const [pageTitles, pager] = usePages(titles, TITLES_PER_PAGE, 'items');
  if (titles.length === 1) return <ListRow title={titles[0]} description={explanation} />;
  return (
    <DisclosureRow title={formatCount(titles.length, 'item')} description={explanation}>
      {pager}
      {pageTitles.map((title, index) => (
        <Text key={index} variant="small" selectable>
          {title}
        </Text>
      ))}
    </DisclosureRow>
  );
};

/** A plan's `{title, explanation}` entries, grouped by explanation and paged. */
const RemarkGroups = ({ title, remarks }) => {
  const groups = useMemo(() => groupByReason(remarks), [remarks]);
  const [pageGroups, pager] = usePages(groups, REASONS_PER_PAGE, 'reasons');
  if (remarks.length === 0) return null;
  return (
    <Section title={title} count={remarks.length}>
      <ListGroup>
        {pageGroups.map(([explanation, titles]) => (
          <ReasonRow key={explanation} explanation={explanation} titles={titles} />
        ))}
      </ListGroup>
      {pager}
    </Section>
  );
};

const styles = StyleSheet.create({ range: { flex: 1 } });

export default RemarkGroups;

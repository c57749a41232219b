import { describeRepeat } from '@daysheaf/core';
import { RemovableChip, Stack, useFormatter } from '@daysheaf/ui';
import { PRIORITIES } from '../priorities.js';
import { describeDueAt } from '../taskTexts.js';

function listChips(task, parts, formatter) {
  const listTexts = (type) => parts.filter((part) => part.type === type).map(({ text }) => text);
  const createChip = (type, icon, getLabel) => {
    const texts = listTexts(type);
    return texts.length > 0 ? { icon, label: getLabel(), texts } : [];
  };
  return [
    createChip('due', 'calendar-clear-outline', () => describeDueAt(task, formatter)),
    createChip('repeat', 'repeat', () => describeRepeat(task.repeat)),
    createChip('priority', 'flag', () => PRIORITIES[task.priority].label),
    [...new Set(listTexts('tag'))].map((text) => ({
      icon: 'pricetag-outline',
      label: text,
      texts: [text],
    })),
  ].flat();
}

/** What quick add recognised in the text of `task`. A press passes a chip's text to `onIgnore`. */
const RecognisedParts = ({ task, parts, onIgnore }) => (
  <Stack role="group" aria-label="Recognised" direction="wrap">
    {listChips(task, parts, useFormatter()).map(({ texts, ...chipProps }) => (
      <RemovableChip
        key={chipProps.label}
        {...chipProps}
        actionLabel="keep as text"
        onPress={() => onIgnore(texts)}
      />
    ))}
  </Stack>
);

export default RecognisedParts;

import { createTags, foldText } from '@daysheaf/core';
import { selectTagNames } from '@daysheaf/store';
import { Chip, Stack, TextField } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { listTags } from './useTaskForm.js';

const MAX_SUGGESTION_COUNT = 6;

/** A task's tags, followed by other tags in use that match the typed text. */
const TagsField = ({ form: { values, errors, setValues } }) => {
  const { tags, tagText } = values;
  const query = foldText(tagText.replace('#', '').trim());
  const names = tags.map(({ id }) => id);
  const matchingNames = useSelector(selectTagNames).filter((name) =>
    foldText(name).includes(query),
  );
  const choices = createTags([...names, ...matchingNames]);
  const toggleTag = (id) =>
    setValues(
      names.includes(id)
        ? { tags: tags.filter((tag) => tag.id !== id) }
        : { tags: [...tags, { id }], tagText: '' },
    );

  return (
    <Stack>
      <TextField
        label="Tags"
        placeholder="Add a tag"
        value={tagText}
        error={errors.tagText}
        autoCapitalize="none"
        autoComplete="off"
        blurOnSubmit={false}
        onChangeText={(text) => setValues({ tagText: text })}
        onSubmitEditing={() => errors.tagText || setValues({ tags: listTags(values), tagText: '' })}
      />
      {choices.length > 0 && (
        <Stack role="group" aria-label="Tags in use" direction="wrap">
          {choices.slice(0, names.length + MAX_SUGGESTION_COUNT).map(({ id }) => (
            <Chip
              key={id}
              role="checkbox"
              label={`#${id}`}
              isSelected={names.includes(id)}
              onPress={() => toggleTag(id)}
            />
          ))}
        </Stack>
      )}
    </Stack>
  );
};

export default TagsField;

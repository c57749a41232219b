import {
  selectRemainingCountsByList,
  selectRemainingTaskCount,
  selectTagNames,
} from '@daysheaf/store';
import {
  BottomSheet,
  ChipGroup,
  ColourDot,
  FormField,
  IconButton,
  ListGroup,
  ListRow,
  Text,
  useFormatter,
} from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { PRIORITIES } from '../priorities.js';
import { useTaskFilter } from './useTaskFilter.js';

const ConditionField = ({ label, options, value, onChange }) => (
  <FormField label={label}>
    <ChipGroup
      label={label}
      options={[{ value: null, label: 'Any' }, ...options]}
      value={value}
      onChange={onChange}
    />
  </FormField>
);

/** Chooses and edits lists, and filters by priority and tag. */
const FilterSheet = ({ onClose }) => {
  const { formatNumber } = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const { filter, changeFilter, listChoices } = useTaskFilter();
  const totalCount = useSelector(selectRemainingTaskCount);
  const counts = useSelector(selectRemainingCountsByList);
  const tagOptions = useSelector(selectTagNames).map((name) => ({
    value: name,
    label: `#${name}`,
  }));
  const applyFilter = (changes) => {
    onClose();
    changeFilter(changes);
  };
  const editList = (id) => {
    onClose();
    openRecordEditor({ collection: 'taskLists', id });
  };

  return (
    <BottomSheet title="Lists and filters" onClose={onClose}>
      <ListGroup>
        {listChoices.map(({ id, name, icon, colour }) => (
          <ListRow
            key={id}
            icon={icon}
            leading={<ColourDot colour={colour} size={20} />}
            title={name}
            description={`${formatNumber(id === null ? totalCount : (counts.get(id) ?? 0))} remaining`}
            aria-current={id === filter.listId}
            {...(id === filter.listId && { tone: 'accent', trailingIcon: 'checkmark' })}
            accessory={
              colour && (
                <IconButton
                  icon="create-outline"
                  label={`Edit ${name}`}
                  onPress={() => editList(id)}
                />
              )
            }
            onPress={() => applyFilter({ listId: id })}
          />
        ))}
        <ListRow icon="add" title="New list" tone="accent" onPress={() => editList()} />
      </ListGroup>
      <ConditionField
        label="Priority"
        options={[...PRIORITIES].reverse()}
        value={filter.priority}
        onChange={(priority) => applyFilter({ priority })}
      />
      {tagOptions.length > 0 ? (
        <ConditionField
          label="Tag"
          options={tagOptions}
          value={filter.tag}
          onChange={(tag) => applyFilter({ tag })}
        />
      ) : (
        <Text variant="small" tone="textMuted">
          To filter by tag, give a task one, such as #home.
        </Text>
      )}
    </BottomSheet>
  );
};

export default FilterSheet;

import { LIMITS } from '@daysheaf/config';
import { getCategory, searchUnits } from '@daysheaf/core/converter';
import { BottomSheet, ListGroup, ListRow, SearchField, Stack, Text } from '@daysheaf/ui';
import { memo, useDeferredValue, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MAX_ROW_COUNT = 30;

const UnitList = ({ query, selectedUnit, onChoose }) => {
  const units = searchUnits(query, getCategory(selectedUnit.categoryId)).slice(0, MAX_ROW_COUNT);
  if (units.length === 0) {
    return (
      <Text role="status" tone="textMuted">
        No unit matches. Try a name, such as “ounce”, or a symbol, such as “km”.
      </Text>
    );
  }
  return (
    <View role="radiogroup" aria-label="Units">
      <ListGroup>
        {units.map((unit) => (
          <ListRow
            key={unit.id}
            role="radio"
            aria-label={unit.name}
            aria-checked={unit === selectedUnit}
            title={unit.name}
            description={
              query.trim() ? `${unit.symbol} · ${getCategory(unit.categoryId).title}` : unit.symbol
            }
            {...(unit === selectedUnit && { tone: 'accent', trailingIcon: 'checkmark' })}
            onPress={() => onChoose(unit)}
          />
        ))}
      </ListGroup>
    </View>
  );
};

const MemoizedUnitList = memo(UnitList);

/** The units of the category of `selectedUnit`, and a search of all categories. */
const UnitSheet = ({ title, selectedUnit, focusesSearch, onChoose, onClose }) => {
  const [query, setQuery] = useState('');
  const listedQuery = useDeferredValue(query);
  // The sheet keeps its height, so that the field stays in place while the matches change.
  const minHeight = useWindowDimensions().height * 0.8;
  const chooseBestMatch = () => {
    const [unit] = searchUnits(query, getCategory(selectedUnit.categoryId));
    if (unit && query.trim()) onChoose(unit);
  };

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Stack gap="ms" style={{ minHeight }}>
        <SearchField
          label="Search all units"
          value={query}
          maxLength={LIMITS.unitQueryLength}
          autoFocus={focusesSearch}
          blurOnSubmit={false}
          onChangeText={setQuery}
          onSubmitEditing={chooseBestMatch}
          onClear={query ? () => setQuery('') : undefined}
        />
        <MemoizedUnitList query={listedQuery} selectedUnit={selectedUnit} onChoose={onChoose} />
      </Stack>
    </BottomSheet>
  );
};

export default UnitSheet;

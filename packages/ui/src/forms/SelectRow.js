import { SPACING } from '@daysheaf/config';
import { foldText } from '@daysheaf/core';
import { useState } from 'react';
import { View } from 'react-native';
import ColourDot from '../general/ColourDot.js';
import Text from '../general/Text.js';
import ListRow from '../lists/ListRow.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import TextField from './TextField.js';

const MAX_MATCH_COUNT = 6;

/** Options whose label starts with `query` come first. */
function listMatches(options, query) {
  const term = foldText(query.trim());
  const startsWithTerm = ({ label }) => foldText(label).startsWith(term);
  return options
    .filter(({ label, description, keywords }) =>
      foldText([label, description, keywords].join(' ')).includes(term),
    )
    .sort((left, right) => startsWithTerm(right) - startsWithTerm(left));
}

const renderColour = (option) => option?.colour && <ColourDot colour={option.colour} size={20} />;

const OptionList = ({ label, options, value, searchLabel, onChange }) => {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const matches = searchLabel ? listMatches(options, query).slice(0, MAX_MATCH_COUNT) : options;
  return (
    <View style={styles.options}>
      {searchLabel && (
        <TextField
          label={searchLabel}
          isLabelHidden
          placeholder={searchLabel}
          value={query}
          autoFocus
          autoCorrect={false}
          onChangeText={setQuery}
          onSubmitEditing={() => matches[0] && onChange(matches[0].value)}
          style={styles.inset}
        />
      )}
      <View role="radiogroup" aria-label={label}>
        {matches.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-label={[option.label, option.description].filter(Boolean).join(', ')}
            aria-checked={option.value === value}
            leading={renderColour(option)}
            title={option.label}
            description={option.description}
            {...(option.value === value && { tone: 'accent', trailingIcon: 'checkmark' })}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text role="status" variant="small" tone="textMuted" style={styles.inset}>
          Nothing matches. Try another spelling.
        </Text>
      )}
    </View>
  );
};

/**
 * A row that expands inline into a choice among `options`, each `{value, label, description?,
 * colour?, keywords?}`. With `searchLabel` the options are found by typing.
 */
const SelectRow = ({ icon, valueText, onChange, ...listProps }) => {
  const { label, options, value } = listProps;
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const title = valueText ?? selectedOption?.label;
  const handleChange = (newValue) => {
    setIsExpanded(false);
    onChange(newValue);
  };
  return (
    <>
      <ListRow
        icon={icon}
        leading={renderColour(selectedOption)}
        overline={label}
        title={title}
        aria-label={`${label}: ${title}`}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <OptionList {...listProps} onChange={handleChange} />}
    </>
  );
};

const useStyles = createStylesHook((colours) => ({
  options: { borderTopWidth: 1, borderTopColor: colours.border },
  inset: { margin: SPACING.ms },
}));

export default SelectRow;

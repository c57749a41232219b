import { useState } from 'react';
import MonthPicker from '../calendar/MonthPicker.js';
import ListRow from '../lists/ListRow.js';

/** A row for a `YYYY-MM-DD` date, whose month grid expands inline. Other props go to `ListRow`. */
const DateRow = ({ label, value, valueText, onChange, ...rowProps }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const handleChange = (date) => {
    setIsExpanded(false);
    onChange(date);
  };
  return (
    <>
      <ListRow
        title={valueText}
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
        {...rowProps}
      />
      {isExpanded && <MonthPicker value={value} onChange={handleChange} />}
    </>
  );
};

export default DateRow;

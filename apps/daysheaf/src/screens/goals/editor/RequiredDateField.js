import { DateRow, FormField, ListGroup } from '@daysheaf/ui';

/** A `YYYY-MM-DD` date that cannot be cleared. Other props go to `DateRow`. */
const RequiredDateField = ({ label, error, ...rowProps }) => (
  <FormField label={label} error={error}>
    <ListGroup>
      <DateRow icon="calendar-outline" label={label} {...rowProps} />
    </ListGroup>
  </FormField>
);

export default RequiredDateField;

import { loadHolidayCountries } from '@daysheaf/store';
import { ListRow, SelectRow, Spinner } from '@daysheaf/ui';
import { useDispatch } from 'react-redux';
import { useLoadedValue } from '../../shared/useLoadedValue.js';
import { useProfile } from '../../shared/useProfile.js';

const LABEL = 'Public holidays';

/** Chooses the country whose public holidays the calendar shows. */
const HolidayCountryRow = () => {
  const dispatch = useDispatch();
  const [{ holidayCountry }, updateProfile] = useProfile();
  const { value: countries, failure } = useLoadedValue(() => dispatch(loadHolidayCountries()));

  if (failure) {
    return (
      <ListRow
        icon="flag-outline"
        title={LABEL}
        description={failure.message}
        trailingIcon="refresh"
        onPress={failure.retry}
      />
    );
  }
  if (!countries) return <ListRow leading={<Spinner />} overline={LABEL} title="Loading" />;
  return (
    <SelectRow
      icon="flag-outline"
      label={LABEL}
      searchLabel="Country"
      options={[
        { value: null, label: 'None' },
        ...countries.map(({ code, name }) => ({ value: code, label: name })),
      ]}
      value={holidayCountry}
      onChange={(code) => updateProfile({ holidayCountry: code })}
    />
  );
};

export default HolidayCountryRow;

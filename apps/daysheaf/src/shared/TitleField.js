import { FormField, GrowingField } from '@daysheaf/ui';

/** The one-line `title` value of an editor's `form`. Other props go to `GrowingField`. */
const TitleField = ({ form: { values, errors, setValues, submit }, ...inputProps }) => (
  <FormField label="Title" error={errors.title}>
    <GrowingField
      label="Title"
      value={values.title}
      isInvalid={Boolean(errors.title)}
      onChangeText={(text) => setValues({ title: text.replace(/\n/g, ' ') })}
      onSubmit={submit}
      {...inputProps}
    />
  </FormField>
);

export default TitleField;

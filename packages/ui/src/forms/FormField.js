import Text from '../general/Text.js';
import Stack from '../layout/Stack.js';

/** A control with its label above and its error below. */
const FormField = ({ label, error, style, children }) => (
  <Stack style={style}>
    {label && <Text variant="smallLabel">{label}</Text>}
    {children}
    {error && (
      <Text role="alert" variant="small" tone="error">
        {error}
      </Text>
    )}
  </Stack>
);

export default FormField;

import ListGroup from '../lists/ListGroup.js';
import ListRow from '../lists/ListRow.js';
import BottomSheet from './BottomSheet.js';

/** A sheet of `choices`, each a `label` with the props of a `ListRow`, above `children`. */
const ChoiceSheet = ({ title, choices, onClose, children }) => (
  <BottomSheet title={title} onClose={onClose}>
    <ListGroup>
      {choices.map(({ label, onPress, ...rowProps }, index) => (
        <ListRow
          key={`${index} ${label}`}
          {...rowProps}
          title={label}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </ListGroup>
    {children}
  </BottomSheet>
);

export default ChoiceSheet;

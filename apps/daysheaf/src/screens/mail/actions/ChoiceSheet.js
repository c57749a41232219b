import { BottomSheet, ListGroup, ListRow } from '@daysheaf/ui';

/** A sheet of `choices`, each `{icon, label, description?, onPress}`, above `children`. */
const ChoiceSheet = ({ title, choices, onClose, children }) => (
  <BottomSheet title={title} onClose={onClose}>
    <ListGroup>
      {choices.map(({ icon, label, description, onPress }, index) => (
        <ListRow
          key={`${index} ${label}`}
          icon={icon}
          title={label}
          description={description}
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

import { Button } from '@daysheaf/ui';
import { useAppNavigation } from '../context/useAppNavigation.js';

/** The secondary action of an empty state, which opens Import. */
const ImportButton = () => {
  const { openTool } = useAppNavigation();
  return <Button variant="plain" label="Import…" onPress={() => openTool('import')} />;
};

export default ImportButton;

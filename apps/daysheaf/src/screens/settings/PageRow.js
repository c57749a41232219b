import { ListRow } from '@daysheaf/ui';
import { useAppNavigation } from '../../context/useAppNavigation.js';

/** A row that opens the page of Settings whose destination has the id `pageId`. */
const PageRow = ({ pageId, ...rowProps }) => {
  const { openTool } = useAppNavigation();
  return <ListRow {...rowProps} trailingIcon="chevron-forward" onPress={() => openTool(pageId)} />;
};

export default PageRow;

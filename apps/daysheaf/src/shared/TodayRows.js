import { Button, useFormatter } from '@daysheaf/ui';
import { useTools } from '../context/ToolsContext.js';
import { useAppNavigation } from '../context/useAppNavigation.js';

/** The first `items` of a Today card, and a button that opens the tool with the rest. */
const TodayRows = ({ toolId, items, maxRowCount = 12, renderItem }) => {
  const { formatNumber } = useFormatter();
  const { openTool } = useAppNavigation();
  const { title } = useTools().find(({ id }) => id === toolId);
  const hiddenCount = items.length - maxRowCount;
  return (
    <>
      {items.slice(0, maxRowCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={`${formatNumber(hiddenCount)} more in ${title}`}
          onPress={() => openTool(toolId)}
        />
      )}
    </>
  );
};

export default TodayRows;

import { ListGroup } from '@daysheaf/ui';
import PageRow from './PageRow.js';

const PAGES = [];

const DataGroup = () => (
  <ListGroup title="Your data">
    {PAGES.map((page) => (
      <PageRow key={page.pageId} {...page} />
    ))}
  </ListGroup>
);

export default DataGroup;

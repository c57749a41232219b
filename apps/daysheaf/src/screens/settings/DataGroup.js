import { ListGroup } from '@daysheaf/ui';
import PageRow from './PageRow.js';

const PAGES = [
  {
    pageId: 'import',
    icon: 'enter-outline',
    title: 'Import',
    description: 'From other apps, or from a backup',
  },
  {
    pageId: 'export',
    icon: 'download-outline',
    title: 'Export',
    description: 'Save a backup, or take your data to another app',
  },
  {
    pageId: 'delete-account',
    icon: 'trash-outline',
    title: 'Delete account',
    description: 'Remove your account and everything in it',
    tone: 'error',
  },
];

const DataGroup = () => (
  <ListGroup title="Your data">
    {PAGES.map((page) => (
      <PageRow key={page.pageId} {...page} />
    ))}
  </ListGroup>
);

export default DataGroup;

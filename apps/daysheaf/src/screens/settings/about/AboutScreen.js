import { ListGroup, ListRow, ScrollPage } from '@daysheaf/ui';
import Constants from 'expo-constants';
import MenuScreenTitleBar from '../../../shared/MenuScreenTitleBar.js';
import PageRow from '../PageRow.js';
import { PRIVACY_SECTIONS } from './privacyStatement.js';

const AboutScreen = () => (
  <>
    <MenuScreenTitleBar parentId="settings" title="About" />
    <ScrollPage>
      <ListGroup>
        <ListRow
          icon="information-circle-outline"
          title="Daysheaf"
          description={`Version ${Constants.expoConfig?.version}`}
        />
        <PageRow
          pageId="licences"
          icon="document-text-outline"
          title="Open-source licences"
          description="The software and data that Daysheaf is built on"
        />
      </ListGroup>
      <ListGroup title="Your privacy">
        {PRIVACY_SECTIONS.map((section) => (
          <ListRow key={section.title} {...section} />
        ))}
      </ListGroup>
    </ScrollPage>
  </>
);

export default AboutScreen;

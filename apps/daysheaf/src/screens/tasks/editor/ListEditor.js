import { taskListCollection } from '@daysheaf/core';
import ContainerEditor from '../../../shared/ContainerEditor.js';

const CONTENT = { collection: 'tasks', noun: 'task', fieldName: 'listId' };

const ListEditor = (editorProps) => (
  <ContainerEditor {...editorProps} collection={taskListCollection} noun="list" content={CONTENT} />
);

export default ListEditor;

export { default as RichTextEditor } from './RichTextEditor.js';

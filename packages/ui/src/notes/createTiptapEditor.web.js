import { Editor } from '@tiptap/core';
import { Highlight } from '@tiptap/extension-highlight';
import { Image } from '@tiptap/extension-image';
import { Link } from '@tiptap/extension-link';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import { TextStyle } from '@tiptap/extension-text-style';
import { Placeholder } from '@tiptap/extensions';
import { StarterKit } from '@tiptap/starter-kit';

// The Tiptap release in tentap's page has no `title` attribute.
const UntitledLink = Link.extend({
  addAttributes() {
    const { title, ...attributes } = this.parent();
    return attributes;
  },
});

/** @type {(options: object, imageOverrides: object) => object[]} They define the schema. */
export const createExtensions = (options, imageOverrides) => [
  StarterKit.configure({
    codeBlock: false,
    gapcursor: false,
    horizontalRule: false,
    link: false,
    trailingNode: false,
  }),
  Image.configure(options.image).extend(imageOverrides),
  TaskList,
  TaskItem.configure({ nested: true }),
  UntitledLink.configure(options.link),
  Highlight.configure(options.highlight),
  TextStyle,
  Placeholder.configure(options.placeholder),
];

/**
 * Creates an empty editor with the schema of tentap's page. The settings are parameters because
 * Metro loads a module that two lazy chunks import at start-up.
 * @param {HTMLElement} element
 * @param {object} options `EXTENSION_OPTIONS`
 * @param {object} imageOverrides `IMAGE_OVERRIDES`
 * @returns {Editor}
 */
export function createTiptapEditor(element, options, imageOverrides) {
  return new Editor({ element, extensions: createExtensions(options, imageOverrides) });
}

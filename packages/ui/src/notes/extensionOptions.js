/**
 * The options of Tiptap's extensions on both platforms. tentap puts them into a single-quoted
 * string as JSON, so they can contain no function, apostrophe or backslash.
 */
export const EXTENSION_OPTIONS = Object.freeze({
  highlight: { multicolor: false },
  image: { allowBase64: false },
  link: { openOnClick: false, defaultProtocol: 'https' },
  placeholder: { placeholder: 'Start writing' },
});

/** Disables the shortcut `![](url)`, which would store a remote source. */
export const IMAGE_OVERRIDES = Object.freeze({ addInputRules: null });

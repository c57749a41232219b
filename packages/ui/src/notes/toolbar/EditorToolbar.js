import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../layout/useIsWideLayout.js';
import ToolbarRow from './ToolbarRow.js';
import ToolButton from './ToolButton.js';

const IS_PHONE = Platform.OS !== 'web';
const LINES_ICON = 'reorder-three-outline';

const TOGGLES = {
  heading1: { label: 'Heading 1', glyph: 'H1', glyphStyle: 'heading' },
  heading2: { label: 'Heading 2', glyph: 'H2', glyphStyle: 'heading' },
  heading3: { label: 'Heading 3', glyph: 'H3', glyphStyle: 'heading' },
  bold: { label: 'Bold', glyph: 'B', glyphStyle: 'bold' },
  italic: { label: 'Italic', glyph: 'I', glyphStyle: 'italic' },
  underline: { label: 'Underline', glyph: 'U', glyphStyle: 'underline' },
  strike: { label: 'Strikethrough', glyph: 'S', glyphStyle: 'strike' },
  highlight: { label: 'Highlight', glyph: 'A', glyphStyle: 'highlight' },
  bulletList: { label: 'Bulleted list', icon: 'list-outline' },
  orderedList: { label: 'Numbered list', glyph: '1', glyphStyle: 'marker', icon: LINES_ICON },
  blockquote: { label: 'Quote', glyph: '“', glyphStyle: 'quote' },
  taskList: { label: 'Checklist', icon: 'checkmark-circle-outline' },
};
const ACTIONS = {
  outdent: { label: 'Outdent', glyph: '‹', icon: LINES_ICON },
  indent: { label: 'Indent', glyph: '›', icon: LINES_ICON },
  editLink: { label: 'Link', icon: 'link-outline' },
  undo: { label: 'Undo typing', icon: 'arrow-undo-outline' },
  redo: { label: 'Redo typing', icon: 'arrow-redo-outline' },
};
const FORMAT_GROUPS = [
  ['heading1', 'heading2', 'heading3'],
  ['bold', 'italic', 'underline', 'strike', 'highlight'],
  ['bulletList', 'orderedList', 'blockquote'],
  ['outdent', 'indent'],
];

/** The editor's buttons. Its Format button shows the text styles, which wide windows start with. */
const EditorToolbar = ({ format, onRun, onAddImage, onHideKeyboard }) => {
  const [showsStyles, setShowsStyles] = useState(useIsWideLayout());
  const renderCommand = (name) => (
    <ToolButton
      key={name}
      {...(TOGGLES[name] ?? ACTIONS[name])}
      isActive={TOGGLES[name] && format.active.includes(name)}
      isDisabled={format.disabled.includes(name)}
      onPress={() => onRun(name)}
    />
  );

  return (
    <>
      {showsStyles && (
        <ToolbarRow label="Text styles" style={styles.styleRow}>
          {FORMAT_GROUPS.map((names) => (
            <View key={names[0]} style={styles.group}>
              {names.map(renderCommand)}
            </View>
          ))}
        </ToolbarRow>
      )}
      <ToolbarRow label="Editing tools">
        <ToolButton
          label="Format"
          glyph="Aa"
          isActive={showsStyles}
          onPress={() => setShowsStyles(!showsStyles)}
        />
        {['taskList', 'editLink'].map(renderCommand)}
        <ToolButton label="Add image" icon="image-outline" onPress={() => onAddImage('library')} />
        {IS_PHONE && (
          <ToolButton
            label="Take photo"
            icon="camera-outline"
            onPress={() => onAddImage('camera')}
          />
        )}
        <View style={styles.spacer} />
        {['undo', 'redo'].map(renderCommand)}
        {IS_PHONE && (
          <ToolButton label="Hide keyboard" icon="chevron-down" onPress={onHideKeyboard} />
        )}
      </ToolbarRow>
    </>
  );
};

const styles = StyleSheet.create({
  styleRow: { justifyContent: 'space-between' },
  group: { flexDirection: 'row' },
  spacer: { flex: 1 },
});

export default EditorToolbar;

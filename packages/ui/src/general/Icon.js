import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { useColours } from '../theme/ThemeProvider.js';

/** A decorative Ionicons glyph. It keeps its size while the font loads. */
const Icon = ({ name, size = 22, tone = 'text' }) => (
  <View aria-hidden style={{ width: size, height: size }}>
    <Ionicons name={name} size={size} color={useColours()[tone]} style={{ lineHeight: size }} />
  </View>
);

export default memo(Icon);

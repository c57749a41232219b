import { createLazyComponent } from '../../shared/createLazyComponent.js';

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const converterManifest = {
  id: 'converter',
  title: 'Converter',
  description: 'Miles, cups and more',
  icon: 'swap-horizontal',
  Screen: createLazyComponent(() => import('./ConverterScreen.js')),
  useSummary: () => null,
};

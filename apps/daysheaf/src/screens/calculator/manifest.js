import { createLazyComponent } from '../../shared/createLazyComponent.js';

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const calculatorManifest = {
  id: 'calculator',
  title: 'Calculator',
  description: 'Sums and percentages',
  icon: 'calculator',
  Screen: createLazyComponent(() => import('./CalculatorScreen.js')),
  useSummary: () => null,
};

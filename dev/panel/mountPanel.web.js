import { createRoot } from 'react-dom/client';
import Panel from './Panel.js';
import './panel.css';

/**
 * Renders the panel below the app's root, unless `localStorage['daysheaf.devPanel']` is `hidden`.
 * @param {{ports: Record<string, number>, fakeStates: object, services: object}} props
 */
export function mountPanel(props) {
  if (localStorage.getItem('daysheaf.devPanel') === 'hidden') return;
  const container = document.createElement('aside');
  container.id = 'development-panel';
  container.ariaLabel = 'Development panel';
  document.body.append(container);
  createRoot(container).render(<Panel {...props} />);
}

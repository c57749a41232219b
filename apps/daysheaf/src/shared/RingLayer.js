import { useContext } from 'react';
import { PromptDeferredContext } from '../context/PromptDeferredContext.js';
import HideableLayer from './HideableLayer.js';

/**
 * For a manifest's `Gate`: replaces `children` with `view`, if there is one. That is a view and not a
 * modal, since iOS presents no second modal over an open one.
 */
const RingLayer = ({ view, defersPrompt, children }) => (
  <>
    <PromptDeferredContext value={useContext(PromptDeferredContext) || defersPrompt}>
      <HideableLayer isHidden={Boolean(view)}>{children}</HideableLayer>
    </PromptDeferredContext>
    {view}
  </>
);

export default RingLayer;

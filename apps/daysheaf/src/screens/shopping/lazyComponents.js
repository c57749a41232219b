export { default as ItemEditor } from './ItemEditor.js';
export { default as ShoppingScreen } from './list/ShoppingScreen.js';

export { continueUndoing as run } from '../services/imports/undo.js';

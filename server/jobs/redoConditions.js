export { continueRedoing as run, fillBlanksFromNewSource as onStart } from '../services/conditions/redo.js';

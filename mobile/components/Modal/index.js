export { Sheet } from './Sheet.js';

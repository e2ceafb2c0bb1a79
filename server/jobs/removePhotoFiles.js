export { removeUnusedFiles as run } from '../services/photos/files.js';

export { forgetUserOnSite as run } from '../services/purge/forgetUser.js';

import { byText } from '../../context/store/selectors/sites.js';
import { useRecords } from '../Sync/useRecords.js';

/** The members to whom a site can be assigned, by name. */
export const useAssignees = (siteId) =>
  useRecords('member', { siteId })
    .filter(({ displayName }) => displayName)
    .sort(byText('displayName'));

import { useCallback } from 'react';
import { useRecords } from '../Sync/useRecords.js';
import { useServerQuery } from '../Sync/useServerQuery.js';

const UNSIGNED = { sensor: 'The sensor', import: 'An imported file' };

/** Who is who on a site. Present members are on the phone, and former ones come from the server. */
export function useNames(siteId) {
  const members = useRecords('member', { siteId });
  const { data } = useServerQuery(`/sites/${siteId}/people`, { refreshKey: members.length });

  const nameOf = useCallback(
    (userId) => {
      if (!userId) return 'A deleted account';
      const person = members.find((member) => member.userId === userId) ?? data?.people.find(({ id }) => id === userId);
      return person?.displayName ?? 'A former member';
    },
    [members, data],
  );
  const authorOf = useCallback(
    ({ source, guestName, authorId }) => {
      if (source === 'guest') return guestName ? `${guestName} (guest)` : 'A guest';
      return (!authorId && UNSIGNED[source]) || nameOf(authorId);
    },
    [nameOf],
  );
  return { nameOf, authorOf };
}

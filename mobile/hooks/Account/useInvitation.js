import { useCallback, useState } from 'react';
import { invitationPath, readInvitation } from '../../api/invitations.js';
import { useServer } from '../Sync/useServer.js';
import { useSession } from './useSession.js';
import { useTask } from '../ui/useTask.js';

/** What an invitation is for, and `accept()`, which needs a session and resolves once the site is on this device. */
export function useInvitation(token) {
  const { server } = useSession();
  const { call } = useServer();
  const [tries, setTries] = useState(0);
  const read = useCallback(() => readInvitation(server, token), [server, token]);
  const { data, error, running } = useTask(token ? read : null, tries);
  return {
    invitation: data,
    loading: running,
    error,
    retry: () => setTries(tries + 1),
    accept: () => call('POST', `${invitationPath(token)}/accept`),
  };
}

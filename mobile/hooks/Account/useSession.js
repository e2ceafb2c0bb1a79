import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectUnsentCount } from '../../context/store/selectors/queue.js';
import { useEngine } from '../Sync/useEngine.js';

export function useSession() {
  const { session: operations } = useEngine();
  const status = useSelector(({ session }) => session.status);
  const user = useSelector(({ session }) => session.user);
  const server = useSelector(({ session }) => session.server);
  const unsentCount = useSelector(selectUnsentCount);
  return useMemo(
    () => ({ status, user, server, unsentCount, ...operations }),
    [status, user, server, unsentCount, operations],
  );
}

/** Whether this device was signed out because its account was deleted. */
export const useAccountDeleted = () => useSelector(({ session }) => Boolean(session.accountDeleted));

/** For what must not render again at every save, such as the navigator. */
export const useSessionStatus = () => useSelector(({ session }) => session.status);

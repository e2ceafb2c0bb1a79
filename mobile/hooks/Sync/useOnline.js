import { useSelector } from 'react-redux';
import { selectOnline } from '../../context/store/slices/sync.js';

export const useOnline = () => useSelector(selectOnline);

/** Rises each time the server can be reached again, which is the moment to repeat a call that failed. */
export const useReconnections = () => useSelector(({ sync }) => sync.reconnections);

import { shallowEqual, useSelector } from 'react-redux';

export const useServerConfig = () => useSelector(({ session }) => session.config, shallowEqual);

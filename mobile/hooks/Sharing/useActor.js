import { shallowEqual, useSelector } from 'react-redux';
import { selectActor } from '../../context/store/selectors/records.js';

export const useActor = (siteId) => useSelector((state) => selectActor(state, siteId), shallowEqual);

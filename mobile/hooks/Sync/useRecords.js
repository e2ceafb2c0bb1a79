import { shallowEqual, useSelector } from 'react-redux';
import { selectGroup, selectRecord } from '../../context/store/selectors/records.js';

/** `where` is `{siteId}`, `{gaugeId}` or nothing. */
export function useRecords(entity, where = {}) {
  const [field, value] = Object.entries(where)[0] ?? [];
  return useSelector((state) => selectGroup(state, entity, field, value), shallowEqual);
}

export const useRecord = (entity, id) => useSelector((state) => selectRecord(state, entity, id));

import { useMemo, useState } from 'react';
import { byText } from '../../context/store/selectors/sites.js';

const compare = (a, b) => (typeof a.key === 'string' ? byText('key')(a, b) : a.key - b.key);

/**
 * Sorts a table's rows by the `sortKey(row)` of the column whose title is `sort.by`. Rows with no key come last in
 * either direction, and equal ones keep their order. A column is first sorted ascending, unless it has `largestFirst`.
 */
export function useSort(rows, columns, initial = null) {
  const [sort, setSort] = useState(initial);
  const sortKey = columns.find(({ title }) => title === sort?.by)?.sortKey;
  const direction = sort?.descending ? -1 : 1;
  const sorted = useMemo(() => {
    if (!sortKey) return rows;
    const keyed = rows.map((row) => ({ row, key: sortKey(row) }));
    const known = keyed.filter(({ key }) => key != null).sort((a, b) => direction * compare(a, b));
    return [...known, ...keyed.filter(({ key }) => key == null)].map(({ row }) => row);
  }, [rows, sortKey, direction]);
  const onSort = ({ title, largestFirst = false }) =>
    setSort({ by: title, descending: title === sort?.by ? !sort.descending : largestFirst });
  return { rows: sorted, sort, onSort };
}

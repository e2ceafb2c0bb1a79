import { isAnyOf } from './dialect.js';
import { gauges } from './gauges.js';
import { defineFeedTable } from './table.js';

export const points = defineFeedTable('point', 'points', {
  label: 'plain',
  layout: 'plain',
  directionNames: 'json',
  createdAt: 'time',
});

export async function gaugesInPoints(db, pointIds) {
  if (pointIds.length === 0) return [];
  const inPoints = gauges
    .select(db)
    .where(isAnyOf(db, 'pointId', pointIds))
    .where('pointId', 'is not', null);
  return gauges.all(inPoints.where('deletedAt', 'is', null));
}

import { defineFeedTable, PICTURE_COLUMNS } from './table.js';

export const plans = defineFeedTable('plan', 'plans', { name: 'plain', fileId: 'plain', ...PICTURE_COLUMNS });

import { defineFeedTable, PICTURE_COLUMNS } from './table.js';

export const plans = defineFeedTable('plan', 'plans', {
  name: 'plain',
  fileId: 'plain',
  // Of the PDF that its picture was drawn from, if any.
  page: 'plain',
  ...PICTURE_COLUMNS,
});

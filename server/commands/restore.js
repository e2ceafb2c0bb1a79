import { restore } from '../services/backup/restore.js';
import { followProgress, reportMissingPhotos } from './progress.js';

export async function run(config, [folder], { replace, current }) {
  const counts = await restore(config, folder, { replace, current, onProgress: followProgress() });
  console.log('Restored. Phones send their last 30 days of work again when they next sync.');
  if (!current)
    console.log("Everyone must sign in again. Links and memberships wait for each site's owner to confirm them.");
  reportMissingPhotos(counts, 'in the backup');
}

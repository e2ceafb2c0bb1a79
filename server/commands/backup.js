import { backUp } from '../services/backup/backUp.js';
import { createProgressPrinter, reportMissingPhotos } from './progress.js';

export async function run(config, folder) {
  const manifest = await backUp(config, folder, createProgressPrinter());
  console.log(`The backup of ${manifest.takenAt} is in ${folder}.`);
  reportMissingPhotos(manifest);
}

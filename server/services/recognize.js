import { supportsCameraRead } from '../../domain/gauges.js';
import { badInput } from '../errors.js';
import { toGreyImage } from '../vision/greyImage.js';
import { decodePhoto } from './photos/normalise.js';

const READER = new URL('../vision/readGauge.js', import.meta.url);

/** Proposes a value for a camera frame. Nothing is stored: the user confirms it as a reading. */
export async function recognizeFrame(app, gauge, file) {
  // Other models have other verniers, on which the reader was never tried.
  if (!supportsCameraRead(gauge)) throw badInput('The camera can read only G1, G1.1 and G1.2 gauges');
  const image = await decodePhoto(app, file, toGreyImage);
  return app.workers.run('camera', READER, 'readGauge', image, { sender: file.sender });
}

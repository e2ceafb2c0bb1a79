import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// Left to itself, expo-camera's decoder fetches this file from an outside host, which a cellar cannot reach.
const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

/** Resolves with true once the camera can read QR codes with no network. */
export async function prepareScanner() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
  return true;
}

import { fileStem } from '../../../domain/exportFiles.js';
import { shareFile } from '../../utils/shareFile.js';
import { useOpenAccount } from '../Sync/useEngine.js';

const TYPE = 'image/png';

/** Gives `share(title, base64)`, which hands a PNG to the share sheet, or saves it through the browser. */
export function useSharePicture() {
  const { files } = useOpenAccount();
  return async (title, base64) => {
    const name = `${fileStem(title)}.png`;
    const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
    const uri = await files.receiveTemporary(name, { type: TYPE, read: async (write) => write(bytes) });
    await shareFile({ uri, name }, TYPE);
  };
}

import { labelsFileName } from '../../../domain/labels.js';
import { shareFile } from '../../utils/shareFile.js';
import { useForm } from '../Form/useForm.js';
import { usePreference } from '../Settings/usePreference.js';
import { useServer } from '../Sync/useServer.js';

/** Fetches a site's QR labels as a PDF, and hands it on to be printed. The paper is remembered. */
export function useLabelSheet(site) {
  const { download } = useServer();
  const [paper, setPaper] = usePreference('labelPaper', site.units === 'imperial' ? 'letter' : 'a4');
  async function onSubmit() {
    const file = await download(`/sites/${site.id}/labels`, { params: { paper }, name: labelsFileName(site) });
    await shareFile(file, 'application/pdf');
  }
  return { form: useForm({ initial: {}, onSubmit }), paper, setPaper };
}

import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_PHOTO_BYTES } from '../../../domain/limits.js';
import { NOT_A_PLAN, pdfPage } from '../../../domain/schemas/plans.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { refusing } from '../../utils/readingEntry.js';
import { changedFields } from '../../utils/records.js';
import { useForm } from '../Form/useForm.js';
import { usePhotoPicker } from '../Photo/usePhotoPicker.js';
import { useSave } from '../Sync/useSave.js';

const PDF = 'application/pdf';
const PICTURES = ['jpeg', 'png', 'webp', 'gif', 'heic', 'heif', 'avif'].map((format) => `image/${format}`);

/** A chosen file goes as it is. Treated as a photo, a drawing would lose its fine lines, and a clear background turn black. */
async function checkedFile({ uri, mimeType, size, fileSize = size, name }) {
  if (fileSize > MAX_PHOTO_BYTES) {
    throw new Error(`The file is larger than ${MAX_PHOTO_BYTES / 1024 / 1024} MB. Save only the page that you need.`);
  }
  if (mimeType === PDF) return { uri, name, isPdf: true };
  if (mimeType && !PICTURES.includes(mimeType)) throw new Error(NOT_A_PLAN);
  await Image.loadAsync(uri, { maxWidth: 64, maxHeight: 64 }).catch((cause) => {
    throw new Error(NOT_A_PLAN, { cause });
  });
  return { uri, name };
}

/** "Ground_floor.pdf" is "Ground floor". */
const nameOf = (file) =>
  file.name
    ?.replace(/\.\w+$/, '')
    .replaceAll('_', ' ')
    .slice(0, 80) ?? '';

/** Adds a plan to a site, or edits `plan`. `take`, `choosePhoto` and `chooseFile` give the form its `file`. */
export function usePlanForm({ siteId, plan, onSaved }) {
  const { save, saveFile } = useSave();
  const picker = usePhotoPicker();
  const form = useForm({
    initial: { file: null, name: plan?.name ?? '', page: 1 },
    check({ file, name, page }) {
      const { fields, errors } = checkFields('plan', { siteId, name });
      const refusal = refusing({
        file: !plan && !file && 'Required',
        page: file?.isPdf && pdfPage.safeParse(page).error?.issues[0].message,
        ...errors,
      });
      const upload = file && { uri: file.uri, fields: { page: file.isPdf ? page : null } };
      return refusal ?? { fields: { fields, upload } };
    },
    async onSubmit({ fields, upload }, { changes }) {
      const written = plan ? changedFields(fields, changes) : fields;
      onSaved(await (upload ? saveFile('plan', written, upload, plan?.id) : save('plan', written, plan.id)));
    },
  });

  async function setFile(pick) {
    const [picked] = (await pick()) ?? [];
    if (!picked) return;
    const file = await checkedFile(picked);
    form.set({ file, ...(!form.values.name && { name: nameOf(file) }) });
  }
  const from = (pick) => () => form.waitFor(setFile(pick));
  return {
    ...form,
    take: from(picker.take),
    choosePhoto: from(async () => (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets),
    chooseFile: from(async () => (await getDocumentAsync({ type: [PDF, ...PICTURES], base64: false })).assets),
  };
}

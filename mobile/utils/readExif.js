/** The EXIF tags of a picked image. A phone's picker reads them itself. */
export const readExif = async ({ exif }) => exif;

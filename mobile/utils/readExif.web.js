import { parse } from 'exifr/dist/lite.esm.js';

const EXIF_ONLY = { ifd0: false, exif: true, gps: false, reviveValues: false };

// It throws for a format that has no EXIF, and for EXIF that is damaged. Neither harms the picture.
export const readExif = ({ file }) => parse(file, EXIF_ONLY).catch(() => null);

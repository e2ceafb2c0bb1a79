import sharp from 'sharp';

export const plainImage = (width = 64, height = 48, background = '#8899aa') =>
  sharp({ create: { width, height, channels: 3, background } });

export const plainJpeg = (...size) =>
  plainImage(...size)
    .jpeg()
    .toBuffer();

/** A JPEG whose EXIF says when it was taken, as `2025:06:03 10:00:00` with an optional offset such as `+02:00`. */
export const jpegTakenAt = (time, offset) =>
  plainImage()
    .withExif({ IFD2: { DateTimeOriginal: time, ...(offset && { OffsetTimeOriginal: offset }) } })
    .jpeg()
    .toBuffer();

import sharp from 'sharp';

export const plainImage = (width = 64, height = 48, background = '#8899aa') =>
  sharp({ create: { width, height, channels: 3, background } });

export const plainJpeg = (...size) =>
  plainImage(...size)
    .jpeg()
    .toBuffer();

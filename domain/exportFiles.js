export const EXPORT_FORMATS = {
  xlsx: {
    name: 'Excel',
    mediaType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  csv: { name: 'CSV', mediaType: 'text/csv' },
  zip: { name: 'ZIP with photos', mediaType: 'application/zip' },
};

/** What the cells of a table of dates by gauges can hold. */
export const TABLE_SERIES = { raw: 'Raw', compensated: 'Compensated', movement: 'Movement' };

// File systems allow 255 bytes, a UTF-16 unit takes up to 3, and a timestamp, a number and an extension follow.
const LONGEST_STEM = 75;
// Control characters, and the marks that reverse text and so could disguise an extension.
const FORBIDDEN = /[<>:"/\\|?*\p{Cc}\u202a-\u202e\u2066-\u2069]|\.{2,}|^\./gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

/** Shortens from the middle, since long labels tend to differ at their end. */
export function shorten(text, length) {
  if (text.length <= length) return text;
  const tail = Math.floor(length / 3);
  const start = text.slice(0, length - tail - 1).replace(/[\ud800-\udbff]$/, '');
  return `${start}…${text.slice(-tail).replace(/^[\udc00-\udfff]/, '')}`;
}

/** A user's text as the start of a file name that holds no path and is legal on every system. */
export function fileStem(text) {
  return shorten(text.normalize().trim().replace(FORBIDDEN, '_').replace(WINDOWS_DEVICE, '$1_'), LONGEST_STEM);
}

export const exportFileName = ({ site, gauge, format }) =>
  `${fileStem(gauge ? `${site.name} - ${gauge.label}` : site.name)}.${format}`;

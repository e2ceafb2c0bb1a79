// In order: Edge also calls itself Chrome, Chrome calls itself Safari, and Android calls itself Linux.
const PROGRAMS = [
  ['Hairline', /^(okhttp|Hairline|Expo)\b/i],
  ['Edge', /Edg\w*\//],
  ['Firefox', /Firefox|FxiOS/],
  ['Chrome', /Chrome|CriOS/],
  ['Safari', /Safari/],
];
const SYSTEMS = [
  ['Android', /Android|^okhttp/],
  ['iPhone or iPad', /iPhone|iPad|CFNetwork/],
  ['Windows', /Windows/],
  ['Mac', /Macintosh/],
  ['Linux', /Linux/],
];

/** A session's user agent, in the words that its user would know it by. */
export function deviceName(userAgent) {
  if (!userAgent) return 'Unknown device';
  const named = [PROGRAMS, SYSTEMS].flatMap((list) => list.find(([, sign]) => sign.test(userAgent))?.[0] ?? []);
  return named.join(' on ') || userAgent;
}

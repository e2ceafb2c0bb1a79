import { latinFigures } from '../../domain/numbers.js';

const PAIR = /^\s*\(?([+-]?\d+\.\d+)°?\s*([NS])?[\s,;]+([+-]?\d+\.\d+)°?\s*([EW])?\)?\s*$/i;

/** Reads a pair as map apps copy it, "48.8566, 2.3522" or "33.86° S, 151.21° E". Null for anything else. */
export function parseCoordinates(text) {
  const [, lat, northing, lng, easting] = PAIR.exec(latinFigures(text)) ?? [];
  if (lat === undefined) return null;
  const signed = (degrees, side) => (/[SW]/i.test(side ?? '') ? -Math.abs(degrees) : Number(degrees));
  return { lat: signed(lat, northing), lng: signed(lng, easting) };
}

/** A position to store. Six decimals are about 10 cm. */
export const roundedPosition = (lat, lng) => ({ lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) });

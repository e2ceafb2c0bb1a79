// All that the maker publishes about the scales of a G1, and all that the reader assumes. Lengths are millimetres.
export const MAIN_SCALE = { lines: 31, pitch: 1, length: 30 };
export const VERNIER = { lines: 11, pitch: 0.9, length: 9 };

import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT } from '../../domain/palette.js';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 15, xl: 24 };
export const RADIUS = { field: 8, card: 10, sheet: 16, round: 999 };

/** The least that a gloved thumb on a ladder can hit. */
export const TOUCH = 48;
export const THUMBNAIL = 100;

export const FONT = { regular: 'IBMPlexSans_400Regular', bold: 'IBMPlexSans_600SemiBold' };

export const TYPE = {
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONT.bold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 16 },
  heading: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: FONT.bold, fontSize: 40, lineHeight: 48 },
};

export const SHADOW = { card: '0 1px 3px rgba(0, 0, 0, 0.12)', floating: '0 3px 10px rgba(0, 0, 0, 0.28)' };

/** Keeps content at a readable width in a desktop browser. */
export const COLUMN = { width: '100%', maxWidth: 760, alignSelf: 'center' };
export const WIDE_COLUMN = { ...COLUMN, maxWidth: 1040 };

export const HAS_MOUSE = Boolean(globalThis.matchMedia?.('(pointer: fine)').matches);

/** A window this wide has a side bar and tables. A table's row is lower than a touch target only under a mouse. */
export const DESK = { fromWidth: 1100, sideBar: 200, row: HAS_MOUSE ? 32 : TOUCH };

const ColorsContext = createContext(LIGHT);

/** Follows the system's scheme once for the whole app: in a browser, each listener is renewed at every render. */
export function ThemeProvider({ children }) {
  return <ColorsContext value={useColorScheme() === 'dark' ? DARK : LIGHT}>{children}</ColorsContext>;
}

export const useColors = () => useContext(ColorsContext);

/** Turns a function of the colours into a hook that gives its style sheet for the current light or dark scheme. */
export function themed(describe) {
  const sheets = new Map();
  const sheetFor = (colors) => {
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
}

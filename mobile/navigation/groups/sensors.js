export const sensorsScreens = [];

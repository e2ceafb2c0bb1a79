export const coreScreens = [];

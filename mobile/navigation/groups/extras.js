export const extrasScreens = [];

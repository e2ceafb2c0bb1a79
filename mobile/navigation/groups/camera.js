export const cameraScreens = [];

export const alertsScreens = [];

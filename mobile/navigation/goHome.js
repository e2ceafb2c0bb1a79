/** Leaves a screen that a mailed link opened, for Sites and then any `routes` above it. Needs a session. */
export function goHome(navigation, ...routes) {
  navigation.reset({ index: routes.length, routes: [{ name: 'Tabs' }, ...routes] });
}

export const hasMapbox = () => true;

/** The library is a file of its own, which the browser runs only once a map is shown. */
export async function loadMapbox(token) {
  const surface = await import('./MapSurface.js');
  surface.prepare(token);
  return surface;
}

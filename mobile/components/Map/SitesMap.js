export function SitesMap({ fallback }) {
  return fallback;
}

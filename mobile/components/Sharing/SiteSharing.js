export function SiteSharing() {
  return null;
}

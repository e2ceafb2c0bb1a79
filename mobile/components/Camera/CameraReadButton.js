export function CameraReadButton() {
  return null;
}

export function ExportAction() {
  return null;
}

export function createBrowserDocumentPicker() {
  return {};
}

function describeFile(file) {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release() {},
  };
}

export function createBrowserDocumentPicker() {
  return {
    pickDocument: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('change', () => resolve(describeFile(input.files[0])));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
      }),
  };
}

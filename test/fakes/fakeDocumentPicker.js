/** Returns a picked document; `content` is text or bytes. */
export function createFakeDocument(name, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const document = {
    name,
    sizeBytes: bytes.length,
    isReleased: false,
    readBytes: async () => bytes,
    release() {
      document.isReleased = true;
    },
  };
  return document;
}

/** Each pick returns the next queued document, or null, as a cancelled picker does. */
export function createFakeDocumentPicker() {
  const documents = [];
  return {
    queueDocument: (document) => documents.push(document),
    pickDocument: async () => documents.shift() ?? null,
  };
}

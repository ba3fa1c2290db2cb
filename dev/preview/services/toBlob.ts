export function toBlob(bytes: Uint8Array, mimeType = ''): Blob {
  return new Blob([new Uint8Array(bytes)], { type: mimeType });
}

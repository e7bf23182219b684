/** Returns exactly the bytes of `view`, copying them only when it spans part of its buffer. */
export function toArrayBuffer(view: ArrayBufferView): ArrayBuffer {
  const { buffer, byteLength, byteOffset } = view;
  if (buffer instanceof ArrayBuffer && buffer.byteLength === byteLength) {
    return buffer;
  }
  return new Uint8Array(buffer, byteOffset, byteLength).slice().buffer;
}

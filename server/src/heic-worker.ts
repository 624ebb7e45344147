import decodeHeic from 'heic-decode';

export type RgbaImage = Awaited<ReturnType<typeof decodeHeic>>;

// The WebAssembly decoder is synchronous, and would block the event loop for half a second.
export default function decodeHeicImage(buffer: Uint8Array): Promise<RgbaImage> {
  return decodeHeic({ buffer });
}

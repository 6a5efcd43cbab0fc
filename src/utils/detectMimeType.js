export const PDF = 'application/pdf';
export const JPEG = 'image/jpeg';
export const PNG = 'image/png';
export const HEIC = 'image/heic';

/** A PDF's signature may start anywhere in the first 1,024 bytes. */
export const HEADER_LENGTH_BYTES = 1024 + '%PDF'.length;

const HEIC_BRANDS = [
  'heic',
  'heix',
  'heim',
  'heis',
  'hevc',
  'hevx',
  'mif1',
  'msf1',
];

/** The accepted type that a file's first bytes declare, or null for any other content. */
export function detectMimeType(headerBytes) {
  const header = String.fromCharCode(...headerBytes);
  if (header.startsWith('\xff\xd8\xff')) {
    return JPEG;
  }
  if (header.startsWith('\x89PNG\r\n\x1a\n')) {
    return PNG;
  }
  if (HEIC_BRANDS.some(brand => header.startsWith(`ftyp${brand}`, 4))) {
    return HEIC;
  }
  return header.includes('%PDF') ? PDF : null;
}

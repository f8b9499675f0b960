const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP1_MARKER = 0xffe1;
/** "Exif" in ASCII. An APP1 segment can also hold XMP. */
const EXIF_SIGNATURE = 0x45786966;
/** From a segment's marker to its TIFF header: the marker, the length and "Exif\0\0". */
const TIFF_HEADER_OFFSET = 10;
const LITTLE_ENDIAN_MARK = 0x4949;
const DIRECTORY_ENTRY_SIZE = 12;
const ORIENTATION_TAG = 0x0112;

/** What makes the stored pixels upright: a horizontal mirroring, and then a clockwise rotation. */
export interface Orientation {
  isMirrored: boolean;
  degrees: number;
}

export const UPRIGHT: Orientation = { isMirrored: false, degrees: 0 };

const ORIENTATIONS_BY_TAG_VALUE: Record<number, Orientation | undefined> = {
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 270 },
};

function findTiffHeader(jpeg: DataView): number | null {
  if (jpeg.getUint16(0) !== START_OF_IMAGE) {
    return null;
  }
  let offset = 2;
  while (jpeg.getUint16(offset) !== START_OF_SCAN) {
    if (jpeg.getUint16(offset) === APP1_MARKER && jpeg.getUint32(offset + 4) === EXIF_SIGNATURE) {
      return offset + TIFF_HEADER_OFFSET;
    }
    offset += 2 + jpeg.getUint16(offset + 2);
  }
  return null;
}

function findOrientation(jpeg: DataView, headerOffset: number): Orientation {
  const isLittleEndian = jpeg.getUint16(headerOffset) === LITTLE_ENDIAN_MARK;
  const directoryOffset = headerOffset + jpeg.getUint32(headerOffset + 4, isLittleEndian);
  const entryCount = jpeg.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * DIRECTORY_ENTRY_SIZE;
    if (jpeg.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return ORIENTATIONS_BY_TAG_VALUE[jpeg.getUint16(entryOffset + 8, isLittleEndian)] ?? UPRIGHT;
    }
  }
  return UPRIGHT;
}

/** Reads a JPEG's EXIF orientation. Any other file, and truncated metadata, count as upright. */
export function parseExifOrientation(bytes: Uint8Array): Orientation {
  const jpeg = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    const headerOffset = findTiffHeader(jpeg);
    return headerOffset === null ? UPRIGHT : findOrientation(jpeg, headerOffset);
  } catch {
    // DataView throws for an offset beyond the end of `bytes`.
    return UPRIGHT;
  }
}

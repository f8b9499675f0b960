import { parseExifOrientation } from './exifOrientation';

const JFIF_SEGMENT = 'ffe0 0010 4a46494600 0101 00 0001 0001 0000';
// Each directory holds the image's width, and then the orientation.
const BIG_ENDIAN_ROTATED_90 =
  'ffe1 002e 457869660000 4d4d002a 00000008 0002 0100 0003 00000001 0fa00000 0112 0003 00000001 00060000 00000000';
const LITTLE_ENDIAN_TRANSPOSED =
  'ffe1 002e 457869660000 49492a00 08000000 0200 0001 0300 01000000 a00f0000 1201 0300 01000000 05000000 00000000';

const parseHex = (hex: string) => parseExifOrientation(Buffer.from(hex.replace(/ /g, ''), 'hex'));

test('a portrait photo from a phone is rotated by 90 degrees', () => {
  expect(parseHex(`ffd8 ${BIG_ENDIAN_ROTATED_90} ffda`)).toEqual({
    isMirrored: false,
    degrees: 90,
  });
});

test('little-endian metadata is found after another segment', () => {
  expect(parseHex(`ffd8 ${JFIF_SEGMENT} ${LITTLE_ENDIAN_TRANSPOSED} ffda`)).toEqual({
    isMirrored: true,
    degrees: 270,
  });
});

test.each([
  ['a JPEG without metadata', `ffd8 ${JFIF_SEGMENT} ffda`],
  ['a JPEG with truncated metadata', 'ffd8 ffe1 002e 457869660000 4d4d'],
  ['a PNG', '89504e470d0a1a0a'],
])('%s is upright', (_name, hex) => {
  expect(parseHex(hex)).toEqual({ isMirrored: false, degrees: 0 });
});

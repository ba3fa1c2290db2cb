import { toUint8Array } from 'js-base64';
import { s1, s2 } from 's2js';
import { toCoordinates, type Coordinates } from '../geo';

/** Google's id of a place: an S2 cell somewhere in its city, and the 64-bit `cid`. Zero means absent. */
interface FeatureId {
  cellId: bigint;
  cid: bigint;
}

const FEATURE_ID = /^(0x[\da-f]{1,16}):(0x[\da-f]{1,16})$/i;
const PLACE_ID = /^ChIJ[\w-]{23}$/;
const PLACE_ID_CELL_OFFSET = 3;
const PLACE_ID_CID_OFFSET = 12;

/** Reads `0xCELL:0xCID`, or a `ChIJ…` place id, which holds the same two numbers in little-endian order. */
export function parseFeatureId(text = ''): FeatureId | null {
  if (PLACE_ID.test(text)) {
    const bytes = new DataView(toUint8Array(text).buffer);
    return {
      cellId: bytes.getBigUint64(PLACE_ID_CELL_OFFSET, true),
      cid: bytes.getBigUint64(PLACE_ID_CID_OFFSET, true),
    };
  }
  const [, cellId, cid] = FEATURE_ID.exec(text) ?? [];
  return cellId && cid ? { cellId: BigInt(cellId), cid: BigInt(cid) } : null;
}

/** The centre of an S2 cell. It is typically kilometres from the place, so it serves only as a hint. */
export function getCellCenter(cellId: bigint): Coordinates | null {
  if (!s2.cellid.valid(cellId)) {
    return null;
  }
  const { lat, lng } = s2.cellid.latLng(cellId);
  return toCoordinates(s1.angle.degrees(lat), s1.angle.degrees(lng));
}

import { Base64 } from 'js-base64';
import { Inflate } from 'pako';
import {
  linkPayloadSchema,
  MAX_LINK_LENGTH,
  MAX_PAYLOAD_BYTES,
  type SharedList,
} from './listLink';
import { fail, succeed, type Result } from './result';

const LINK_START = /platemark:\/\/list\b/i;
/** Captures the data in either base64 alphabet, which an app on the way may have percent-encoded. */
const LINK = /platemark:\/\/list\/?\?d=([\w+/=%-]+)/gi;

type ListLinkError = 'missing' | 'tooLarge' | 'malformed';

/** Throws as soon as the output exceeds `MAX_PAYLOAD_BYTES`. */
class BoundedInflate extends Inflate {
  byteCount = 0;

  override onData(chunk: Uint8Array<ArrayBuffer>): void {
    this.byteCount += chunk.length;
    if (this.byteCount > MAX_PAYLOAD_BYTES) {
      throw new Error(`The payload exceeds ${MAX_PAYLOAD_BYTES} bytes.`);
    }
    super.onData(chunk);
  }
}

function readPayload(data: string): Result<unknown, ListLinkError> {
  const inflater = new BoundedInflate();
  try {
    const bytes = Base64.toUint8Array(decodeURIComponent(data));
    return inflater.push(bytes, true)
      ? succeed<unknown>(JSON.parse(new TextDecoder().decode(inflater.result)))
      : fail('malformed');
  } catch {
    return fail(
      inflater.byteCount > MAX_PAYLOAD_BYTES ? 'tooLarge' : 'malformed',
    );
  }
}

/** Whether `text` has a list link, readable or not. */
export function containsListLink(text: string): boolean {
  return LINK_START.test(text);
}

/** `text` is a list link or a message that contains one. Of several links, the last is read. */
export function decodeListLink(
  text: string,
): Result<SharedList, ListLinkError> {
  const [url, data] = [...text.matchAll(LINK)].at(-1) ?? [];
  if (!url || !data) {
    return fail(containsListLink(text) ? 'malformed' : 'missing');
  }
  if (url.length > MAX_LINK_LENGTH) {
    return fail('tooLarge');
  }
  const payload = readPayload(data);
  if (!payload.ok) {
    return payload;
  }
  const parsed = linkPayloadSchema.safeParse(payload.value);
  if (!parsed.success) {
    return fail('malformed');
  }
  return succeed({
    name: parsed.data.name,
    places: parsed.data.places.map(({ n, lat, lng, c, p }) => ({
      name: n,
      location: { lat, lng },
      cuisines: c,
      price: p,
    })),
  });
}

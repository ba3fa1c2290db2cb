interface VCard {
  name: string | null;
  address: string | null;
  /** The card's URLs, and its GEO property as a `geo:` URI. */
  urls: string[];
  /** The text after the card. */
  trailingText: string;
}

const PROPERTY = /^(?:[\w-]+\.)?(FN|ADR|URL|GEO)(?:;[^:\n]*)?:(.*)$/gim;

function unescapeValue(value: string): string {
  return value.replace(/\\(.)/g, (_escape, character: string) =>
    character.toLowerCase() === 'n' ? ' ' : character,
  );
}

/** Returns null unless `text` starts with a vCard. */
export function parseVCard(text: string): VCard | null {
  if (!/^BEGIN:VCARD/i.test(text)) {
    return null;
  }
  const [body = '', trailingText = ''] = text.split(/^END:VCARD/im, 2);
  const card: VCard = { name: null, address: null, urls: [], trailingText };
  const unfolded = body.replace(/\r?\n[ \t]/g, '');
  for (const [, property = '', escaped = ''] of unfolded.matchAll(PROPERTY)) {
    const value = unescapeValue(escaped);
    switch (property.toUpperCase()) {
      case 'FN':
        card.name ??= value;
        break;
      case 'ADR':
        card.address ??= value.replaceAll(';', ' ').trim() || null;
        break;
      case 'GEO':
        card.urls.push(
          value.startsWith('geo:') ? value : `geo:${value.replace(';', ',')}`,
        );
        break;
      default:
        card.urls.push(value);
    }
  }
  return card;
}

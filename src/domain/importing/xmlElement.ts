import type { TNode } from 'txml/txml';
import { groupByKey } from '../collections';

const ELEMENT_NODE = 1;

function getTextContent(node: TNode | string): string {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

/**
 * A txml node with the part of the DOM's `Element` interface that togeojson reads.
 * togeojson searches each placemark about 20 times, which is too slow on the live lists of a full DOM.
 */
export class XmlElement {
  readonly nodeType = ELEMENT_NODE;
  readonly tagName: string;
  readonly parentNode: XmlElement | null;
  readonly children: XmlElement[] = [];
  private readonly node: TNode;
  private descendantsByTagName?: Map<string, XmlElement[]>;
  private descendantsByNamespace?: Map<string | null, XmlElement[]>;

  constructor(node: TNode, parentNode: XmlElement | null) {
    this.node = node;
    this.tagName = node.tagName;
    this.parentNode = parentNode;
    for (const child of node.children) {
      if (typeof child !== 'string') {
        this.children.push(new XmlElement(child, this));
      }
    }
  }

  get nodeName(): string {
    return this.tagName;
  }

  get localName(): string {
    return this.tagName.slice(this.tagName.indexOf(':') + 1);
  }

  get namespaceURI(): string | null {
    const prefix = this.tagName.slice(0, -this.localName.length - 1);
    return this.getInheritedAttribute(prefix ? `xmlns:${prefix}` : 'xmlns');
  }

  get textContent(): string {
    return getTextContent(this.node);
  }

  /** Elements only: their text is available as `textContent`. */
  get childNodes() {
    return Object.assign(this.children, {
      item: (index: number) => this.children[index] ?? null,
    });
  }

  get attributes(): { name: string; value: string | null }[] {
    return Object.entries(this.node.attributes).map(([name, value]) => ({
      name,
      value,
    }));
  }

  getAttribute(name: string): string | null {
    return this.node.attributes[name] ?? null;
  }

  setAttribute(name: string, value: string): void {
    this.node.attributes[name] = value;
  }

  /** The descendants named `tagName`, in document order. */
  getElementsByTagName(tagName: string): readonly XmlElement[] {
    this.descendantsByTagName ??= groupByKey(
      this.collectDescendants([]),
      element => element.tagName,
    );
    return this.descendantsByTagName.get(tagName) ?? [];
  }

  /** Either parameter can be `*`. */
  getElementsByTagNameNS(
    namespaceURI: string,
    localName: string,
  ): readonly XmlElement[] {
    this.descendantsByNamespace ??= groupByKey(
      this.collectDescendants([]),
      element => element.namespaceURI,
    );
    const elements =
      namespaceURI === '*'
        ? this.collectDescendants([])
        : (this.descendantsByNamespace.get(namespaceURI) ?? []);
    return localName === '*'
      ? elements
      : elements.filter(element => element.localName === localName);
  }

  normalize(): void {
    // There are no text nodes to merge.
  }

  private collectDescendants(descendants: XmlElement[]): XmlElement[] {
    for (const child of this.children) {
      descendants.push(child);
      child.collectDescendants(descendants);
    }
    return descendants;
  }

  private getInheritedAttribute(name: string): string | null {
    return (
      this.getAttribute(name) ??
      this.parentNode?.getInheritedAttribute(name) ??
      null
    );
  }
}

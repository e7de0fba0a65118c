import { parse } from 'txml/txml';
import { FileError } from '../FileError';

/** @typedef {{tagName: string, attributes: Record<string, string | null>, children: (XmlNode | string)[]}} XmlNode */

/** @returns {(XmlNode | string)[]} */
export function parseNodes(text) {
  try {
    // By default txml takes <link>, which GPX uses, for HTML's element without an end.
    return parse(text, { selfClosingTags: [], decodeEntities: text.includes('&') });
  } catch (cause) {
    throw new FileError('damaged', { cause });
  }
}

/** Names are compared without their prefix, which each file chooses, and in lower case. */
export const localName = (name) => name.slice(name.indexOf(':') + 1).toLowerCase();

const childElements = (node) => node?.children.filter((child) => child.tagName) ?? [];

export const childrenNamed = (node, name) =>
  childElements(node).filter((child) => localName(child.tagName) === name);

/** The first element down a path of names. */
export const childAt = (node, ...path) => path.reduce((parent, name) => childrenNamed(parent, name)[0], node);

/** The outermost elements of a name, at any depth. */
export const descendantsNamed = (node, name) =>
  childElements(node).flatMap((child) =>
    localName(child.tagName) === name ? child : descendantsNamed(child, name),
  );

const allText = (node) => node.children?.map(allText).join('') ?? node;

/** Empty where there is no such element. */
export const textAt = (node, ...path) => allText(childAt(node, ...path) ?? '').trim();

export const readAttribute = (node, name) =>
  Object.entries(node?.attributes ?? {}).find(([key]) => localName(key) === name)?.[1] ?? '';

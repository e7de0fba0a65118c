import { parse } from 'txml/txml';
import { FileError } from '../FileError';

/** @typedef {{tagName: string, attributes: Record<string, string | null>, children: (XmlNode | string)[]}} XmlNode */

/** txml reads these two as HTML does, and loops for ever if their end tag is not spelled exactly so. */
const renameHtmlTags = (text) => text.replace(/<(\/?)(script|style)/g, '<$1html-$2');

/** @returns {(XmlNode | string)[]} */
export function parseNodes(text) {
  try {
    // By default txml takes <link>, which GPX uses, for HTML's element without an end.
    return parse(renameHtmlTags(text), { selfClosingTags: [], decodeEntities: text.includes('&') });
  } catch (cause) {
    throw new FileError('damaged', { cause });
  }
}

/** Names are compared without their prefix, which each file chooses, and in lower case. */
export const getLocalName = (name) => name.slice(name.indexOf(':') + 1).toLowerCase();

const getChildElements = (node) => node?.children.filter((child) => child.tagName) ?? [];

export const findChildren = (node, name) =>
  getChildElements(node).filter((child) => getLocalName(child.tagName) === name);

/** The first element down a path of names. */
export const findChild = (node, ...path) =>
  path.reduce((parent, name) => findChildren(parent, name)[0], node);

/** The outermost elements of a name, at any depth. */
export const findDescendants = (node, name) =>
  getChildElements(node).flatMap((child) =>
    getLocalName(child.tagName) === name ? child : findDescendants(child, name),
  );

const joinText = (node) => node.children?.map(joinText).join('') ?? node;

/** Empty where there is no such element. */
export const readText = (node, ...path) => joinText(findChild(node, ...path) ?? '').trim();

export const readAttribute = (node, name) =>
  Object.entries(node?.attributes ?? {}).find(([key]) => getLocalName(key) === name)?.[1] ?? '';

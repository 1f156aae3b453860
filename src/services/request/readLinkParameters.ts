import { utf8ToBytes } from '@noble/hashes/utils.js';

import { linkLimits } from '../../config/limits';
import { LinkRejectionError } from './linkRejection';
import { linkParametersSchema, type LinkParameters } from './linkSchemas';

type ParameterTexts = Partial<Record<keyof LinkParameters, string>>;

const LINK_PREFIX = /sigilo:\/{0,3}verify\/?(?:\?|(?=\s|$))/i;
/** `&amp;` is the separator in a link copied from HTML source. */
const SEPARATOR = /&(?:amp;)?/;
const KNOWN_PARAMETER = new RegExp(
  `${SEPARATOR.source}(?:${Object.keys(linkParametersSchema.shape).join('|')})=`,
);
/** These values never end in punctuation, whereas a nonce or a name may. */
const TYPED_LAST_PARAMETER = /[&;](?:expiresAt|claims|needsSelfie)=[^&]*$/;
/** A date or a boolean ends at the first character that it cannot contain. */
const TEXT_AFTER_SCALAR = /([&;](?:expiresAt|needsSelfie)=[\w%:+. -]*)[^&]*$/;
/** Zero-width and direction marks, which messaging apps put around copied text. */
const INVISIBLE_MARKS = '\u200b\u200e\u200f\u202c\u2060\u2069';
/** Sentence punctuation, brackets, quotes and markup that follow a link in a message. */
const TRAILING_PUNCTUATION = '.,;:!?)>"\'»”’*`';

export function containsRequestLink(text: string): boolean {
  return LINK_PREFIX.test(text);
}

function trimEndCharacters(text: string, characters: string): string {
  let length = text.length;
  while (length > 0 && characters.includes(text[length - 1])) length -= 1;
  return text.slice(0, length);
}

/**
 * Returns the link at the start of `text`. White space ends it, unless a known parameter follows:
 * then it is an unescaped space, or a line break that a mail client inserted.
 */
function readLink(text: string): string {
  const [firstWord, ...words] = text.slice(0, linkLimits.maxByteCount + 1).split(/(?=\s)/);
  const nextLinkIndex = words.findIndex(containsRequestLink);
  const linkWords = nextLinkIndex < 0 ? words : words.slice(0, nextLinkIndex);
  const wordCount = linkWords.map((word) => KNOWN_PARAMETER.test(word)).lastIndexOf(true) + 1;
  return firstWord + linkWords.slice(0, wordCount).join('');
}

/** Returns the query of the first request link in `text`, without its fragment. */
function extractQuery(text: string): string {
  const prefix = LINK_PREFIX.exec(text);
  if (!prefix) throw new LinkRejectionError('not_a_request');

  const link = readLink(text.slice(prefix.index));
  if (utf8ToBytes(link).length > linkLimits.maxByteCount) throw new LinkRejectionError('too_long');

  const [query] = link
    .slice(prefix[0].length)
    .replace(/[\r\n]\s*/g, '')
    .split('#', 1);
  const hasPunctuation = link !== text.trim() || TYPED_LAST_PARAMETER.test(query);
  return trimEndCharacters(
    query.replace(TEXT_AFTER_SCALAR, '$1'),
    hasPunctuation ? INVISIBLE_MARKS + TRAILING_PUNCTUATION : INVISIBLE_MARKS,
  );
}

function decodeValue(name: keyof LinkParameters, value: string): string {
  try {
    // In a nonce, `+` is an unescaped base64 digit rather than a space.
    return decodeURIComponent(name === 'nonce' ? value : value.replaceAll('+', ' '));
  } catch {
    throw new LinkRejectionError('malformed_encoding');
  }
}

function isParameterName(name: string): name is keyof LinkParameters {
  return Object.hasOwn(linkParametersSchema.shape, name);
}

/** Finds a request link in `text` and decodes its known parameters. */
export function readLinkParameters(text: string): ParameterTexts {
  const parameters: ParameterTexts = {};
  for (const pair of extractQuery(text).split(SEPARATOR)) {
    const [name] = pair.split('=', 1);
    if (!isParameterName(name)) continue;
    if (name in parameters) throw new LinkRejectionError('repeated_parameter');
    parameters[name] = decodeValue(name, pair.slice(name.length + 1));
  }
  return parameters;
}

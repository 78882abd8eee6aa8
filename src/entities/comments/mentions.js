/** `@` at the start of a word, then up to two words of a name. */
const MENTION_QUERY_PATTERN = /(?:^|[\s(])@([^\s@]*(?: [^\s@]+)?)$/;

function formatMention(name) {
  return `@${name}`;
}

/** The text typed after `@` up to `caretIndex`, or null when no mention is being typed. */
export function findMentionQuery(body, caretIndex) {
  return MENTION_QUERY_PATTERN.exec(body.slice(0, caretIndex))?.[1] ?? null;
}

/** Replaces the mention that is being typed at `caretIndex`. */
export function insertMention(body, caretIndex, name) {
  const startIndex = body.lastIndexOf('@', caretIndex - 1);
  const rest = body.slice(caretIndex).replace(/^ /, '');
  return `${body.slice(0, startIndex)}${formatMention(name)} ${rest}`;
}

/** The picked users whose mention is still in the text. */
export function listMentionedUserIds({ body, mentionedUserIds }, getUserName) {
  return [...new Set(mentionedUserIds)].filter(id => body.includes(formatMention(getUserName(id))));
}

/** Splits `body` into `{ text, isMention }` parts. Of two overlapping names the longer one counts. */
export function splitByMentions(body, names) {
  const mentions = names.map(formatMention).sort((first, second) => second.length - first.length);
  return body.split(/(?=@)/).flatMap(segment => {
    const mention = mentions.find(candidate => segment.startsWith(candidate)) ?? '';
    return [
      { text: mention, isMention: true },
      { text: segment.slice(mention.length), isMention: false },
    ].filter(part => part.text !== '');
  });
}

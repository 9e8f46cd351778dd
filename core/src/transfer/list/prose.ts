const anyOf = (words: string) =>
  new RegExp(`(?:^|[^\\w'\u2019-])(?:${words.replaceAll(' ', '|')})(?![\\w-])`, 'i');

const GRAMMAR = anyOf(
  "was were is are been has have had i we you they he she my our its? this that these which who but the an will would could should when while because also then there saw seen? caught got came went thanks \\w+['\u2019](?:ll|ve|re|d)",
);
const NOT_SEEN = anyOf(
  "missed miss not never no.show \\w+n['\u2019]t cancell?ed expected expecting due tomorrow hop(?:e|ed|ing) wanted want need(?:ed)? instead replac(?:ed|es|ing)",
);
const CARRIES_ON = /^(?:was|were|is|are|has|had|will|which|but)\b/i;

/** Whether words read as part of a sentence. */
export const isSentence = (text: string): boolean =>
  GRAMMAR.test(text) || /(?:^| )a [\w]/.test(text);

/** Whether a remark beside a registration makes it doubtful that the aircraft was seen. */
export const castsDoubt = (text: string): boolean => NOT_SEEN.test(text) || CARRIES_ON.test(text);

/** Whether words could name a place, a type or an operator. */
export const isName = (text: string): boolean =>
  text.split(' ').length <= 6 && /^[^a-z]/.test(text) && !/ [a-z]{4}|[!?]/.test(text);

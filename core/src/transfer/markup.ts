const MARKUP =
  /\[\/?(?:b|i|u|code|pre|quote|size|color|font|list|\*)(?:=[^\]]*)?\]|<\/?[a-z]+ ?\/?>|\*\*|`|[\u200b-\u200f\ufeff]/gi;
const LINK = /!?\[([^[\]]*)\]\([^()]*\)/g;

/** The words of a text that was written for a forum or in Markdown. */
export const withoutMarkup = (text: string): string => text.replace(LINK, '$1').replace(MARKUP, '');

export interface TextRun {
  text: string;
  isLink: boolean;
}

// Trailing punctuation belongs to the sentence, not to the URL.
const URL_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'’”])/;

/** Splits `text` into plain runs and http(s) URLs, in order. */
export function splitLinks(text: string): TextRun[] {
  return text
    .split(URL_PATTERN)
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}

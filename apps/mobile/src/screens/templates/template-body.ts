import type { TemplateVariable } from '@slatebook/contracts';

/** The same pattern as the server's. The group keeps the placeholders in the result of `split`. */
const PLACEHOLDER_PATTERN = /(\{\{[^{}]*\}\})/;
/** A placeholder follows these characters without a space. */
const WORD_BOUNDARY_PATTERN = /(^|[\s([“‘"'])$/;
const MAX_EXCERPT_LENGTH = 200;

export interface BodySegment {
  kind: 'text' | 'variable' | 'unknownVariable';
  /** The example value for a known variable, otherwise the source text. */
  text: string;
}

export interface TextSelection {
  start: number;
  end: number;
}

/** Counts code points after trimming, as the server does. */
export function countCharacters(body: string): number {
  return [...body.trim()].length;
}

/** Splits `body` into literal text and placeholders, and substitutes the example values. */
export function parseBody(body: string, variables: TemplateVariable[]): BodySegment[] {
  const segments = body.split(PLACEHOLDER_PATTERN).map((text, index): BodySegment => {
    if (index % 2 === 0) return { kind: 'text', text };
    const variable = variables.find(({ name }) => name === text.slice(2, -2).trim());
    return variable
      ? { kind: 'variable', text: variable.example }
      : { kind: 'unknownVariable', text };
  });
  return segments.filter(({ text }) => text !== '');
}

/** The start of `body` on one line, with the example values substituted. */
export function buildExcerpt(body: string, variables: TemplateVariable[] = []): string {
  return parseBody(body, variables)
    .map(({ text }) => text)
    .join('')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_EXCERPT_LENGTH);
}

/** Returns the range of the placeholder that has `offset` strictly inside it. */
function findEnclosingPlaceholder(body: string, offset: number): TextSelection | undefined {
  return [...body.matchAll(new RegExp(PLACEHOLDER_PATTERN, 'g'))]
    .map(({ index, 0: text }) => ({ start: index, end: index + text.length }))
    .find(({ start, end }) => start < offset && offset < end);
}

/** Replaces `selection` with a placeholder. It never splits an existing placeholder. */
export function insertVariable(
  body: string,
  selection: TextSelection,
  name: TemplateVariable['name'],
): { body: string; cursorIndex: number } {
  const end = findEnclosingPlaceholder(body, selection.end)?.end ?? selection.end;
  const start =
    selection.start === selection.end
      ? end
      : (findEnclosingPlaceholder(body, selection.start)?.start ?? selection.start);
  const prefix = body.slice(0, start);
  const separator = WORD_BOUNDARY_PATTERN.test(prefix) ? '' : ' ';
  const head = `${prefix}${separator}{{${name}}}`;
  return { body: head + body.slice(end), cursorIndex: head.length };
}

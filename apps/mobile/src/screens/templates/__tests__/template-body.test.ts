import fc from 'fast-check';

import { countCharacters, insertVariable, parseBody } from '../template-body';
import { buildTemplateRequest, getBodyError, hasContentChanged } from '../template-form';
import { TEMPLATE_OPTIONS } from './template-fixtures';

const { variables } = TEMPLATE_OPTIONS;
const getChatBodyError = (body) => getBodyError({ body, channel: 'chat' }, TEMPLATE_OPTIONS);

test('substitutes example values and marks unknown variables', () => {
  expect(parseBody('Hi {{ first_name }}{{price}}', variables)).toEqual([
    { kind: 'text', text: 'Hi ' },
    { kind: 'variable', text: '[First name]' },
    { kind: 'unknownVariable', text: '{{price}}' },
  ]);
});

test('counts an emoji as one character and ignores surrounding whitespace', () => {
  expect(countCharacters(' Hi 🎬\n')).toBe(4);
});

test.each([
  ['', 0, 0, '{{first_name}}'],
  ['Hi', 2, 2, 'Hi {{first_name}}'],
  ['Hi , welcome', 3, 3, 'Hi {{first_name}}, welcome'],
  ['Hi Sam!', 3, 6, 'Hi {{first_name}}!'],
  ['{{shoot_date}}', 4, 4, '{{shoot_date}} {{first_name}}'],
  ['Hi {{shoot_date}}!', 5, 10, 'Hi {{first_name}}!'],
])('inserts a variable into %j at %d-%d', (body, start, end, expected) => {
  expect(insertVariable(body, { start, end }, 'first_name').body).toBe(expected);
});

test('an insertion keeps a valid body valid and ends at the cursor', () => {
  const parts = fc.array(fc.constantFrom('Hi', ' ', '\n', ',', '{{first_name}}', '{{shoot_date}}'));
  const property = fc.property(parts, fc.nat(), fc.nat(), (bodyParts, first, second) => {
    const body = bodyParts.join('');
    const [start, end] = [first, second].map((n) => n % (body.length + 1)).sort((a, b) => a - b);
    const result = insertVariable(body, { start, end }, 'first_name');
    expect(getChatBodyError(result.body)).toBeUndefined();
    expect(result.body.slice(0, result.cursorIndex)).toMatch(/\{\{first_name\}\}$/);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['Hi {{first_name}', /Curly brackets/],
  ['Hi {{{first_name}}}', /Curly brackets/],
  ['It costs {{price}}', /^\{\{price\}\} isn’t a detail/],
  ['x'.repeat(1026), /2 characters over the Chat limit/],
])('refuses invalid body %#', (body, expected) => {
  expect(getChatBodyError(body)).toMatch(expected);
});

test('accepts a body at the limit', () => {
  expect(getChatBodyError('🎬'.repeat(1024))).toBeUndefined();
});

describe('a rename', () => {
  const initial = { channel: 'chat', name: 'Old', body: 'Hi', mediaAssetId: null };
  const renamed = { ...initial, name: 'New' };

  test('is not a content change', () => {
    expect(hasContentChanged(initial, renamed)).toBe(false);
  });

  test('sends only the name', () => {
    expect(buildTemplateRequest(initial, renamed, false)).toEqual({ name: 'New' });
  });

  test('sends the content too when it approves', () => {
    expect(buildTemplateRequest(initial, renamed, true)).toEqual({ ...renamed, approve: true });
  });
});

import { buildCustomField } from '../../contacts/__tests__/contact-fixtures';
import {
  buildFieldRequest,
  createFieldSchema,
  getFieldFormValues,
  listRemovedOptions,
} from '../field-form';

const field = buildCustomField({
  label: 'Package',
  kind: 'select',
  options: ['Half day', 'Full day'],
});

function buildValues(...rows) {
  return {
    ...getFieldFormValues(field),
    optionRows: rows.map(([name, savedName = '']) => ({ name, savedName })),
  };
}

function listErrorPaths(values, otherLabels = []) {
  const { error } = createFieldSchema(otherLabels).safeParse(values);
  return error?.issues.map(({ path }) => path.join('.')) ?? [];
}

test('a renamed option keeps its values', () => {
  const request = buildFieldRequest(
    buildValues(['Highlights', 'Half day'], ['Full day', 'Full day']),
    field,
  );
  expect(request).toEqual({
    options: ['Highlights', 'Full day'],
    renamedOptions: [{ oldName: 'Half day', newName: 'Highlights' }],
  });
  expect(listRemovedOptions(field, request)).toEqual([]);
});

test('an option whose text is cleared counts as removed', () => {
  const request = buildFieldRequest(buildValues(['', 'Half day'], ['Full day', 'Full day']), field);
  expect(listRemovedOptions(field, request)).toEqual(['Half day']);
});

test('only a select field sends options', () => {
  expect(buildFieldRequest({ ...buildValues(['Half day']), kind: 'text' }).options).toEqual([]);
});

test('refuses a select field without an option', () => {
  expect(listErrorPaths(buildValues([' ']))).toEqual(['optionRows.0.name']);
});

test('refuses options that differ only in case', () => {
  expect(listErrorPaths(buildValues(['Drone'], ['drone ']))).toEqual(['optionRows.1.name']);
});

test('refuses the label of another field', () => {
  expect(listErrorPaths(buildValues(['Drone']), ['package'])).toEqual(['label']);
});

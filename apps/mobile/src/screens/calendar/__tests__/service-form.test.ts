import { buildServiceRequest, getServiceFormValues, serviceSchema } from '../services/service-form';
import { buildService } from './calendar-fixtures';

test('a service survives the round trip through the form', () => {
  const service = buildService({ durationMin: 150, bufferMin: 30, requiredMembers: 2 });

  expect(service).toMatchObject(buildServiceRequest(getServiceFormValues(service)));
});

test.each([
  [{ hours: '', minutes: '0' }, 'hours'],
  [{ hours: '744', minutes: '1' }, 'hours'],
  [{ hours: '1.5' }, 'hours'],
  [{ minutes: 'ten' }, 'minutes'],
  [{ bufferMin: '1441' }, 'bufferMin'],
  [{ requiredMembers: '0' }, 'requiredMembers'],
  [{ name: ' ' }, 'name'],
])('%j is an error on %s', (changes, field) => {
  const { error } = serviceSchema.safeParse({
    ...getServiceFormValues(buildService()),
    ...changes,
  });

  expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
});

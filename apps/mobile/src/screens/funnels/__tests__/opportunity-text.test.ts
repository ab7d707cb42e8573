import { describeTimeInStage } from '../opportunity-text';

const CREATED_AT = '2027-06-15T09:00:00Z';

test.each([
  [{ source: 'form' }, '2027-06-15T08:59:30Z', 'From the form · just now'],
  [{ source: 'form' }, '2027-06-15T11:30:00Z', 'From the form · 2 h ago'],
  [{}, '2027-06-15T09:59:00Z', 'Added 59 min ago'],
  [{ stageEnteredAt: '2027-06-20T09:00:00Z' }, '2027-06-20T09:05:00Z', 'Moved 5 min ago'],
  [{}, '2027-06-16T09:00:00Z', '1 day in stage'],
  [{ source: 'form' }, '2027-06-18T20:00:00Z', '3 days in stage'],
])('%j at %s reads "%s"', (fields, now, expectedText) => {
  const opportunity = {
    source: 'manual',
    createdAt: CREATED_AT,
    stageEnteredAt: CREATED_AT,
    ...fields,
  };
  expect(describeTimeInStage(opportunity, Date.parse(now))).toBe(expectedText);
});

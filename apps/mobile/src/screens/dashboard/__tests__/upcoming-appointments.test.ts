import { pickUpcomingAppointments } from '../upcoming-appointments';

const APPOINTMENTS = [10, 11, 12, 13, 14, 15].map((endHour) => ({
  endHour,
  endUtc: `2027-06-15T${endHour}:00:00Z`,
}));

test.each([
  ['09:00', [10, 11, 12, 13]],
  ['10:00', [11, 12, 13, 14]],
  ['14:30', [12, 13, 14, 15]],
  ['20:00', [12, 13, 14, 15]],
])('at %s picks the appointments that end at %j', (time, expectedEndHours) => {
  const picked = pickUpcomingAppointments(APPOINTMENTS, Date.parse(`2027-06-15T${time}:00Z`));
  expect(picked.map(({ endHour }) => endHour)).toEqual(expectedEndHours);
});

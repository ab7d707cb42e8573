import { formatGreeting, formatSubtitle } from '../greeting';

test.each([
  ['Maya', 294, 'Good afternoon, Maya'],
  ['Maya', 224, 'Hello, Maya'],
  ['Maximiliana', 294, 'Hello, Maximiliana'],
  ['Maximiliana-Alexandrina', 294, 'Welcome back'],
])('greets %s in %d points as "%s"', (name, maxWidth, expectedGreeting) => {
  expect(formatGreeting(name, 'afternoon', maxWidth)).toBe(expectedGreeting);
});

test.each([
  ['Northlight Films', 'Northlight Films · Tue 15 Jun'],
  ['Northlight Wedding and Event Films', 'Tue 15 Jun · Northlight Wedding and Event Films'],
])('the subtitle of %s keeps the date from truncation', (workspaceName, expected) => {
  expect(formatSubtitle(workspaceName, 'Tue 15 Jun')).toBe(expected);
});

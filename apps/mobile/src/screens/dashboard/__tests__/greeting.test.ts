import { formatGreeting } from '../greeting';

test.each([
  ['Maya', 294, 'Good afternoon, Maya'],
  ['Maya', 224, 'Hello, Maya'],
  ['Maximiliana', 294, 'Hello, Maximiliana'],
  ['Maximiliana-Alexandrina', 294, 'Welcome back'],
])('greets %s in %d points as "%s"', (name, maxWidth, expectedGreeting) => {
  expect(formatGreeting(name, 'afternoon', maxWidth)).toBe(expectedGreeting);
});

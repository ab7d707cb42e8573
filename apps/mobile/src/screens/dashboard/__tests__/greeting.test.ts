import { formatGreeting } from '../greeting';

test.each([
  ['Maya', 294, 'Good afternoon, Maya'],
  ['Maya', 224, 'Hello, Maya'],
  ['Maximiliana', 294, 'Hello, Maximiliana'],
])('greets %s in %d points as "%s"', (name, maxWidth, expectedGreeting) => {
  expect(formatGreeting(name, 'afternoon', maxWidth)).toBe(expectedGreeting);
});

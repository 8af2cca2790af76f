import { getGreeting } from './getGreeting';

it.each([
  ['11:59', 'Bea Santos', 'Good morning, Bea'],
  ['12:00', 'Bea Santos', 'Good afternoon, Bea'],
  ['18:00', null, 'Good evening'],
])('at %s in Manila greets %s with "%s"', (localTime, fullName, expected) => {
  expect(getGreeting(fullName, new Date(`2027-01-08T${localTime}:00+08:00`))).toBe(expected);
});

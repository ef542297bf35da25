require('./fakeClock');

// A warning from React or React Native fails the test that caused it.
let consoleSpies = [];

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map(([message]) => message));
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(messages).toEqual([]);
});

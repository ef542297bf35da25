/** Tuesday noon in the tests' time zone, when no schedule of the family scenario is active. */
const TEST_START_TIME = new Date('2027-01-12T12:00:00+01:00');

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME });
});

afterEach(() => {
  jest.clearAllTimers();
});

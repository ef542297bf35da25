import {
  appendTrafficSample,
  getDeviceTrafficPoints,
  getObservedDurationMs,
  getPeakRates,
  getTotalTrafficPoints,
  getTrafficSharePercent,
} from '@/domain/traffic';

const LAPTOP = { mac: '00:00:5e:00:53:01', downMbps: 25, upMbps: 5 };
const CAMERA = { mac: '00:00:5e:00:53:02', downMbps: null, upMbps: 10 };

function appendPoll(history, timeMs, devices = []) {
  const info = { currentTime: new Date(timeMs).toISOString(), downMbps: 25, upMbps: 15 };
  return appendTrafficSample(history, info, devices);
}

function createHistory(timesMs) {
  return timesMs.reduce((history, timeMs) => appendPoll(history, timeMs), []);
}

describe('appendTrafficSample', () => {
  it.each([
    ['drops samples older than 2 minutes', [0, 1_000, 121_000], [1_000, 121_000]],
    ['replaces a sample of the same instant', [0, 2_000, 2_000], [0, 2_000]],
    ["drops later samples when the gateway's clock goes back", [0, 9_000, 4_000], [0, 4_000]],
  ])('%s', (_, timesMs, expectedTimesMs) => {
    expect(createHistory(timesMs).map(({ timeMs }) => timeMs)).toEqual(expectedTimesMs);
  });
});

it("takes the total from the gateway's info", () => {
  expect(getTotalTrafficPoints(appendPoll([], 0, [LAPTOP]))).toEqual([
    { timeMs: 0, downMbps: 25, upMbps: 15 },
  ]);
});

it('reads a null rate and an absent device as zero', () => {
  const history = appendPoll(appendPoll([], 0, [CAMERA]), 2_000);

  expect(getDeviceTrafficPoints(history, CAMERA.mac)).toEqual([
    { timeMs: 0, downMbps: 0, upMbps: 10 },
    { timeMs: 2_000, downMbps: 0, upMbps: 0 },
  ]);
});

describe('getPeakRates', () => {
  it('finds the maximum of each direction', () => {
    expect(getPeakRates([LAPTOP, { downMbps: 1, upMbps: 9 }])).toEqual({ downMbps: 25, upMbps: 9 });
  });

  it('is zero without points', () => {
    expect(getPeakRates([])).toEqual({ downMbps: 0, upMbps: 0 });
  });
});

it.each([
  [[], 0],
  [[5_000], 0],
  [[5_000, 7_000, 45_000], 40_000],
])('measures samples at %j as %d ms', (timesMs, expectedDurationMs) => {
  expect(getObservedDurationMs(createHistory(timesMs))).toBe(expectedDurationMs);
});

describe('getTrafficSharePercent', () => {
  it('counts both directions of the latest sample', () => {
    const history = appendPoll(appendPoll([], 0, [LAPTOP]), 2_000, [LAPTOP, CAMERA]);

    expect(getTrafficSharePercent(history, LAPTOP.mac)).toBe(75);
  });

  it('is zero on an idle network', () => {
    expect(getTrafficSharePercent(createHistory([0]), LAPTOP.mac)).toBe(0);
  });
});

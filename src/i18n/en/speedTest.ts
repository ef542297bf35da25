export const speedTest = {
  title: 'Speed test',
  start: 'Start test',
  action: { running: 'Testing…', done: 'Test again', failed: 'Try again' },
  scope: "Measures your gateway's internet line, not your Wi-Fi.",
  latency: 'Latency',
  latencyUnit: 'ms',
  gigabitTick: '{{rate}}G',
  gauge: '{{label}} {{value}} {{unit}}',
  emptyGauge: '{{label}} not measured',
  status: {
    latency: 'Measuring latency…',
    download: 'Measuring download…',
    upload: 'Measuring upload…',
    waiting: 'Waiting for your gateway…',
    done: 'Tested {{time}}',
    failed: 'Test failed {{time}}',
  },
  tier: {
    very_fast: {
      title: 'Very fast',
      message: 'Plenty for 4K films on every screen and big downloads, all at once.',
    },
    fast: { title: 'Fast', message: 'Good for 4K films on a few screens while others browse.' },
    good: { title: 'Good', message: 'Good for one 4K film, or HD on a few screens at once.' },
    basic: { title: 'Fine for the basics', message: 'Good for browsing, music and an HD film.' },
    slow: { title: 'Slow', message: 'Enough for email and messages, but films may keep pausing.' },
  },
  warning: {
    high_latency: 'The line is slow to respond, so calls and games may lag.',
    slow_upload: 'Uploads are slow, so video calls may stutter.',
  },
  failure: {
    no_internet: {
      title: 'Your gateway has no internet',
      message: 'Check the cable between your gateway and the wall, then try again.',
    },
    unfinished: {
      title: "The test didn't finish",
      message: 'The connection dropped, or there was no result within a minute.',
    },
  },
  empty: {
    title: 'How fast is your internet?',
    message:
      "Run your first test to measure your gateway's internet line. It takes under a minute.",
  },
  history: {
    title: 'History',
    done: 'Done · {{latency}} ms',
    failed: 'Failed',
    noResult: 'No result',
    chartSummary:
      'Your last {{count}} results. Download ranged from {{lowest}} to {{highest}} Mbps.',
  },
} as const;

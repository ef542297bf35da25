export const security = {
  subtitle: 'Last 30 days',
  errorTitle: "Couldn't load your report",
  protection: {
    label: 'Protection',
    on: { title: 'Protection is on', message: 'Blocks threats on every device.' },
    off: { title: 'Protection is off', message: "Threats aren't being blocked." },
    unsupported: {
      title: "Protection isn't available",
      message:
        "Your gateway doesn't offer threat blocking. Ask your internet provider whether they can add it.",
    },
    turnOff: {
      title: 'Turn off protection?',
      message:
        'Your gateway will stop blocking dangerous websites and hacking attempts, on every device in your home.',
      confirm: 'Turn off protection',
      cancel: 'Keep it on',
    },
  },
  summary: {
    title: 'Last 7 days',
    siteCount_one: 'site blocked',
    siteCount_other: 'sites blocked',
    intrusionCount_one: 'intrusion',
    intrusionCount_other: 'intrusions',
    deviceCount_one: 'device',
    deviceCount_other: 'devices',
    lowerBound: '{{value}}+',
    partial: 'Only the newest events are counted, so the real numbers may be higher.',
    barValue: '{{value}} blocked',
    chart: 'Threats blocked each day for 7 days. The most was {{peak}}.',
    topSites: 'Top blocked sites',
    topDevices: 'Top devices',
  },
  filter: {
    label: 'Filter by device',
    all: 'All devices',
    more: 'Find a device',
    eventCount_one: '{{value}} threat blocked',
    eventCount_other: '{{value}} threats blocked',
  },
  event: {
    site_blocked: {
      title: 'Site blocked',
      target: 'Website',
      explanation:
        '{{device}} tried to reach a website known for scams or harmful software. Your gateway stopped it from loading.',
      advice:
        "An advert or a link is the usual cause. If it keeps happening, check the device for apps you don't recognise.",
    },
    intrusion_blocked: {
      title: 'Intrusion blocked',
      target: 'Came from',
      explanation:
        'Someone on the internet tried to connect to {{device}} without permission. Your gateway refused them.',
      advice:
        'Most attempts are automatic and not aimed at you. Keep the device updated, and give it a strong password.',
    },
    adviceTitle: 'Nothing to do right now',
    viewDevice: 'View device',
  },
  empty: {
    title: 'No threats blocked.',
    on: 'Dangerous websites and hacking attempts that your gateway stops will be listed here.',
    off: 'Turn on protection to block dangerous websites and hacking attempts.',
  },
  noResults: {
    title: 'Nothing blocked for this device',
    action: 'Show all devices',
  },
} as const;

export const pairing = {
  scanLabel: 'Scan the label',
  scanLabelInstead: 'Scan the label instead',
  typeAddress: 'Type the address',
  searchAgain: 'Search again',
  searching: {
    title: 'Looking for your gateway',
    subtitle: 'Stay on your home Wi-Fi. This takes a few seconds.',
  },
  known: {
    title: 'Your {{model}}, serial ending {{suffix}}',
    message: 'This gateway is on your account. Enter its admin code to use it on this phone.',
  },
  badge: { known: 'Yours', supported: 'Supported', notSupported: 'Not supported' },
  found: {
    title: 'We found your gateway',
    subtitle: 'Enter the admin code printed on its label.',
    pair: 'Pair gateway',
    homeOnly: 'Trellis makes changes only while this phone is on your home network.',
  },
  several: {
    title: 'Which one is yours?',
    subtitle: 'Compare the serial number with the label on your gateway.',
  },
  none: {
    title: "We couldn't find a gateway",
    subtitle: 'Check that it is switched on and that this phone is on its Wi-Fi.',
  },
  denied: {
    title: 'Allow local network access',
    message:
      'Trellis needs it to find your gateway. Open Settings, turn on Local Network for Trellis, then come back.',
  },
  code: {
    label: 'Admin code',
    placeholder: 'XXXX-XXXX',
    invalid_character: 'The admin code has only letters and digits.',
    wrong_length: 'The admin code has 8 letters and digits.',
    wrong: "That code doesn't match. Check the label and try again.",
    lockedOut: 'Too many wrong codes. Try again in {{duration}}.',
    unreachable: "Can't reach the gateway. Check that this phone is on its Wi-Fi.",
    failed: "The gateway couldn't pair. Try again in a moment.",
  },
  address: {
    subtitle: "You'll find it on the label on your gateway.",
    label: 'Gateway address',
    placeholder: '192.168.1.1',
    submit: 'Find gateway',
    empty: 'Enter the address from the label.',
    malformed: 'An address is four numbers with dots, such as 192.168.1.1.',
    not_local: "That address isn't on a home network. It usually starts with 192.168.",
    noAnswer: 'No gateway answered there. Check the address and your Wi-Fi.',
  },
  scan: {
    again: 'Scan again',
    scanning: {
      title: 'Point the camera at the QR code',
      message: "It's on the label on the base of your gateway.",
    },
    checking: { title: 'Got it', message: 'Looking for that gateway on your Wi-Fi…' },
    extenderLabel: {
      title: "That's an extender",
      message: 'Scan the gateway first: the unit with a cable to the wall. Extenders come after.',
    },
    foreignCode: {
      title: "That isn't a gateway label",
      message: 'Look for the QR code beside the admin code, on the base of your gateway.',
    },
    notFound: {
      title: "Can't reach that gateway",
      message: 'Check that it is switched on and that this phone is on its Wi-Fi.',
    },
    denied: {
      title: 'The camera is off for Trellis',
      message: 'You can type the details from the label instead, or allow the camera in Settings.',
      typeInstead: 'Type the details instead',
    },
  },
  unsupported: {
    title: {
      gateway: "This gateway isn't supported",
      extender: "This extender isn't supported",
    },
    namedModel:
      "Trellis doesn't work with the {{model}}, or with other older modems and repeaters.",
    unnamedModel: "Trellis doesn't work with older modems and repeaters.",
    adviceTitle: 'Contact your internet provider',
    advice: 'Ask about a swap to a {{first}} or {{second}}. Nothing on your network has changed.',
    goBack: 'Go back',
  },
} as const;

export const wifi = {
  title: 'Wi-Fi settings',
  name: 'Network name',
  nameHint: 'What people see in their list of Wi-Fi networks.',
  password: 'Password',
  previousPassword: 'Previous password',
  passwordHint: 'At least {{minLength}} characters. Capital letters matter.',
  outerSpaceHint: 'Includes a space at the start or end',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  copyPassword: 'Copy password',
  qrCode: 'QR code to join {{ssid}}',
  lastChanged: 'Last changed {{time}}',
  hiddenPassword: {
    title: 'Password hidden',
    message: "For safety, it isn't stored on this phone. Join your home Wi-Fi to see it.",
  },
  ssidError: {
    empty: 'Enter a network name.',
    too_long:
      'That name is too long ({{byteCount}} of {{maxByteCount}}). Emoji and accented letters count as more than one character.',
    in_use: 'Your main and guest networks need different names.',
  },
  passwordError: {
    empty: 'Enter a password.',
    too_short: 'Use at least {{minLength}} characters.',
    too_long: 'Use {{maxLength}} characters or fewer.',
    curly_quote: `Wi-Fi passwords can't contain a curly quote (’ or ”). Use a straight one (' or ").`,
    long_dash: "Wi-Fi passwords can't contain a long dash (—). Use a hyphen (-).",
    non_ascii:
      'Use only the letters A to Z, numbers, spaces and common symbols: no accents, emoji, £ or €.',
  },
  loadError: {
    title: "Couldn't load your Wi-Fi settings",
    message: "Your gateway didn't send them. Your Wi-Fi is not affected.",
  },
  warning: {
    title: 'Saving disconnects your devices',
    message:
      'Each one must reconnect with the new details. Phones and tablets may come back as new devices outside their profiles, so check Profiles afterwards.',
  },
  confirmation: {
    title: 'Change your Wi-Fi?',
    message_zero:
      'Your Wi-Fi will restart, and devices must reconnect with the new details. Phones and tablets may come back as new devices outside their profiles.',
    message_one:
      'Your Wi-Fi will restart, and {{count}} device must reconnect with the new details. Phones and tablets may come back as new devices outside their profiles.',
    message_other:
      'Your Wi-Fi will restart, and {{count}} devices must reconnect with the new details. Phones and tablets may come back as new devices outside their profiles.',
    confirm: 'Save and restart Wi-Fi',
  },
  notSaved: {
    title: "Your change wasn't saved",
    message:
      'Your gateway still has its old settings. What you typed is below, so you can save again.',
  },
  rejoin: {
    waiting: {
      title: 'Now rejoin your Wi-Fi',
      message: "It's restarting and will be back in a moment.",
    },
    timed_out: {
      title: 'Not reconnected yet',
      message: "This phone still can't reach your gateway.",
    },
    rejoined: {
      title: 'Your Wi-Fi is updated',
      message: 'This phone is connected. On other devices, scan the code or enter the new details.',
    },
    progress: 'Waiting for this phone',
    secondsLeft: '{{seconds}} s left',
    lastCheck: 'Checking…',
    steps: {
      copy: 'Copy the password.',
      openWifiIos: 'Open Settings, go to its main page and tap Wi-Fi.',
      openWifiAndroid: 'Swipe down from the top of the screen, then touch and hold the Wi-Fi icon.',
      join: 'Join “{{ssid}}”, then come back here.',
    },
    help: {
      forget: 'Password refused? Forget “{{ssid}}” in your Wi-Fi settings, then join it again.',
      oldNetwork:
        'If your old details still work, join with those and Trellis will check what was saved.',
      moveCloser: 'Move closer to your gateway and turn off mobile data.',
    },
    copyPassword: 'Copy Wi-Fi password',
    keepWaiting: 'Keep waiting',
    checkProfiles:
      'Phones and tablets may come back as new devices. Check that each is in its profile.',
    leave: {
      title: 'Leave before rejoining?',
      message:
        "Trellis can't show the new password again until this phone is back on your Wi-Fi. Make sure you have it.",
      confirm: 'Leave anyway',
      cancel: 'Stay here',
    },
  },
} as const;

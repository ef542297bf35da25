export const wifi = {
  title: 'Wi-Fi settings',
  name: 'Network name',
  nameHint: 'How it appears in Wi-Fi lists.',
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
      message: 'It restarts, then uses these details.',
    },
    timed_out: {
      title: 'Not reconnected yet',
      message: "This phone still can't reach your gateway.",
    },
    rejoined: {
      title: 'Your Wi-Fi is updated',
      message: 'This phone is connected. On other devices, scan the code or enter the new details.',
    },
    progress: {
      title: 'Waiting for this phone',
      message: 'Trellis notices as soon as you rejoin.',
    },
    steps: {
      copy: { title: '1. Copy the password', subtitle: 'Paste it when your phone asks.' },
      openSettings: { title: '2. Open Settings', subtitle: 'Tap Wi-Fi on its main page.' },
      openQuickSettings: {
        title: '2. Swipe down from the top',
        subtitle: 'Touch and hold Wi-Fi or Internet.',
      },
      join: { title: '3. Join “{{ssid}}”', subtitle: 'Then come back to Trellis.' },
      forget: { title: 'Password refused?', subtitle: 'Forget “{{ssid}}”, then join it again.' },
      moveCloser: {
        title: 'Move closer to your gateway',
        subtitle: 'Turning off mobile data can help too.',
      },
      oldNetwork: {
        title: 'Try your old details',
        subtitle: 'The change may not have been saved.',
      },
    },
    copyPassword: 'Copy the password',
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

export const errors = {
  backendFailed: 'Something went wrong on our side. Try again in a moment.',
  backendRateLimited: "You've tried that several times. Try again later.",
  backendTimeout: 'Your Trellis account took too long to answer. Your Wi-Fi is not affected.',
  backendUnreachable: "Can't reach Trellis. Check your internet connection.",
  browserFailed: "Couldn't open the sign-in page. Try again.",
  sessionExpired: "You've been signed out. Sign in again to continue.",
  signInIncomplete: "Signing in didn't finish. Try again.",
  writeFailed: "Your gateway couldn't make that change. Try again.",
  writeNotSent: 'Join your home Wi-Fi to make changes.',
  writeUnconfirmed: "Your gateway didn't answer, so that change may not be saved.",
  name: {
    empty: 'Enter a name.',
    too_long: 'Use {{maxLength}} characters or fewer.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Trellis ran into a problem. Your Wi-Fi and family rules are not affected.',
  },
  restore: {
    title: "Couldn't open Trellis",
    message: "This phone's storage didn't respond. Your Wi-Fi is not affected.",
    signInAgain: 'Sign in again',
  },
} as const;

export const signIn = {
  headline: 'Your home Wi-Fi,\nat a glance.',
  description: "See what's connected, set bedtimes and get good signal in every room.",
  button: 'Sign in',
} as const;

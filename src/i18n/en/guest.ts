export const guest = {
  timeLeft: '{{duration}} left',
} as const;

export const usage = {
  title: 'Usage',
  periodLabel: 'Period',
  period: { day: 'Day', week: 'Week', month: 'Month' },
  range: { day: 'Today', week: 'Last 7 days', month: 'Last 30 days' },
  pastRange: { day: '{{date}}', week: '7 days to {{date}}', month: '30 days to {{date}}' },
  split: '{{down}} down · {{up}} up',
  chartSummary: {
    day: 'Data used each hour. The most was {{peak}}.',
    week: 'Data used each day for 7 days. The most was {{peak}}.',
    month: 'Data used each day for 30 days. The most was {{peak}}.',
  },
  topDevices: 'Top devices',
  otherDevices_one: '{{count}} other device',
  otherDevices_other: '{{count}} other devices',
  showMore: 'Show more',
  empty: {
    title: 'No data used yet',
    message: "Once your devices go online, you'll see here how much each one uses.",
  },
  errorTitle: "Couldn't load your usage",
  /** Shared with Security. */
  report: {
    /** date-fns patterns. */
    dayPattern: { weekday: 'EEE', date: 'd MMM', weekdayAndDate: 'EEE d MMM' },
    removedDevice: 'Removed device ({{macSuffix}})',
    staleTitle: 'This may be out of date',
    readFailed: "Your gateway didn't send the latest report. Try again in a moment.",
    limitExceeded:
      'Your gateway sent a bigger report than Trellis can show. Restart it, or ask your internet provider.',
  },
} as const;

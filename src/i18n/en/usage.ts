export const usage = {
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
} as const;

export const profileEdit = {
  title: 'Edit profile',
  saving: 'Saving',
  saved: "{{name}}'s profile is saved",
  name: {
    label: 'Name',
    placeholder: 'Who is this for?',
    hint: 'A profile needs a name before you can save it.',
    rename: 'Rename {{name}}',
  },
  schedules: {
    title: 'Scheduled time off',
    add: 'Add schedule',
    empty: 'The internet stays on all week. Pick one to start, and adjust its times.',
    limit: 'A profile can have up to {{maxCount}} schedules. Delete one to add another.',
    homeTime: 'home\u00A0time',
    everyDay: 'Every day',
    range: '{{start}} to {{end}}',
    overnightRange: '{{start}} to {{end}} next\u00A0day',
    presets: { bedtime: 'Bedtime', homework: 'Homework', dinner: 'Dinner' },
  },
  schedule: {
    newTitle: 'New schedule',
    editTitle: 'Edit schedule',
    homeTime: "Times are home time, not this phone's.",
    name: 'Schedule name',
    start: 'Off from',
    end: 'Back on',
    nextDay: 'next day',
    days: 'Starts on',
    duration: 'Internet is off for {{duration}}.',
    nightlyDuration: 'Internet is off for {{duration}}, until {{time}} the next day.',
    overnightDuration:
      "Internet is off for {{duration}}. {{startDay}}'s ends on {{endDay}} at {{time}}.",
    delete: 'Delete schedule',
    errors: {
      equal_times: 'Choose different times for off and back on.',
      no_days: 'Choose at least one day.',
    },
  },
  filter: {
    title: 'Content filter',
    level: { none: 'None', child: 'Child', teen: 'Teen' },
    description: {
      none: 'All websites and apps are allowed.',
      child: 'Blocks adult content, gambling, violence, social media and chat.',
      teen: 'Blocks adult content, gambling and violence. Social media and chat stay available.',
    },
  },
  devices: {
    title: 'Devices',
    choose: 'Choose',
    chooseLabel: 'Choose devices',
    add: 'Add devices',
    showAll: 'Show all {{count}} devices',
    selectedCount: '{{count}} selected',
    usageToday: '{{usage}} today',
    inProfile: "In {{name}}'s profile",
    movesFrom: "Will move from {{name}}'s profile",
    ownPhoneWarning:
      "This includes the phone you're holding. It will lose the internet over Wi-Fi whenever this profile does.",
  },
  conflict: {
    changed: {
      title: 'Changed on another phone',
      message:
        'Someone changed this profile while you were editing. Reload to see their version, or overwrite it with yours.',
      overwrite: 'Overwrite',
      discard: 'Reload',
    },
    deleted: {
      title: 'Deleted on another phone',
      message:
        'Someone deleted this profile while you were editing. You can bring it back with your changes.',
      overwrite: 'Restore profile',
      discard: 'Discard changes',
    },
  },
  missing: {
    title: 'This profile was deleted',
    message: 'Its devices are still on your network, without its rules.',
    action: 'Go back',
  },
  delete: {
    action: 'Delete profile',
    title: "Delete {{name}}'s profile?",
    message_zero: "Its schedules and content filter are deleted too. This can't be undone.",
    message_one:
      "Its device stays on your network, but without this profile's schedules, pause or content filter.",
    message_other:
      "Its {{count}} devices stay on your network, but without this profile's schedules, pause or content filter.",
  },
} as const;

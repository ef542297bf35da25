export const node = {
  lastSeenOnline: 'Was online',
  missing: {
    title: 'This extender is no longer on your network',
    message: 'It may have been removed from another phone.',
    action: 'Go back',
  },
  connection: {
    title: 'Connection',
    parent: 'Connected to {{name}}',
    lastParent: 'Was connected to {{name}}',
    unknownParent: 'Route to the gateway unknown',
    backhaul: { wired: 'By Ethernet cable', wireless: 'Over Wi-Fi' },
    internetOnline: 'Connected to the internet',
    internetDown: 'Internet is down',
    internetUnknown: 'Internet connection',
  },
  clients: {
    title_zero: 'Connected devices',
    title_one: '{{count}} connected device',
    title_other: '{{count}} connected devices',
    cachedTitle_zero: 'Connected devices',
    cachedTitle_one: '{{count}} device was connected',
    cachedTitle_other: '{{count}} devices were connected',
    showAll: 'See all',
    sheetTitle: 'Connected to {{name}}',
    emptyTitle: 'No devices here right now',
    emptyMessage: 'Devices join by themselves when this is their strongest signal.',
  },
  about: {
    title: 'About',
    model: 'Model',
    role: 'Role',
    firmware: 'Firmware',
    bootedAt: 'Last started',
  },
  advice: {
    offline: {
      title: 'This extender is offline',
      message:
        "Check that it's plugged in and its light is on. If it is, unplug it for 10 seconds, or move it closer to your gateway.",
    },
    parent_offline: {
      title: 'Waiting for {{parentName}}',
      message:
        "This extender connects through {{parentName}}, which isn't online. They should come back together.",
    },
    poor_signal: {
      title: 'Move it closer to {{parentName}}',
      message:
        'Its weak signal slows every device that uses it. Try about halfway, out in the open and off the floor.',
    },
    fair_signal: {
      title: 'A better spot would be faster',
      message: 'Try it a little closer to {{parentName}}, away from thick walls and metal.',
    },
    installing: {
      title: "Setup isn't finished",
      message: 'Choose its spot and name its room to start using it.',
    },
    gateway_restart_timeout: {
      title: "Your gateway hasn't come back yet",
      message:
        "Check that this phone is on your Wi-Fi. If the gateway's light is off, unplug it for 10 seconds.",
    },
    extender_restart_timeout: {
      title: "This extender hasn't come back yet",
      message: 'Unplug it for 10 seconds, then plug it back in. It will reconnect by itself.',
    },
  },
  finishSetup: 'Finish setup',
  rename: { action: 'Rename', title: 'Which room is it in?', label: 'Room name' },
  restart: {
    action: 'Restart',
    title: 'Restart {{name}}?',
    confirm: { gateway: 'Restart gateway', extender: 'Restart extender' },
    message: {
      gateway_zero: 'Your Wi-Fi will be off for a minute or two. No devices are connected.',
      gateway_one: 'Your Wi-Fi will be off for a minute or two. {{count}} device will disconnect.',
      gateway_other:
        'Your Wi-Fi will be off for a minute or two. All {{count}} devices will disconnect, then rejoin by themselves.',
      extender_zero: 'It will be off for a minute or two. No devices are using it.',
      extender_one: '{{count}} device may lose its connection for a minute or two.',
      extender_other: '{{count}} devices may lose their connection for a minute or two.',
    },
    progressTitle: 'Waiting for it to come back',
    progressMessage: "You can leave this screen. We'll keep checking.",
    finished: '{{name}} is back online',
    notStarted: "{{name}} didn't restart. Try again.",
  },
  remove: {
    action: 'Remove extender',
    title: 'Remove {{name}}?',
    message_zero: "Wi-Fi may be weaker around it. To use it again, you'll need to add it again.",
    message_one:
      "{{count}} device will have to connect another way, and may get a weaker signal. To use this extender again, you'll need to add it again.",
    message_other:
      "{{count}} devices will have to connect another way, and may get a weaker signal. To use this extender again, you'll need to add it again.",
    confirm: 'Remove',
    finished: '{{name}} was removed',
  },
} as const;

export const RECORD_TIME = new Date('2027-01-12T11:00:00Z');

/** An online wireless device. Its address is private, so the prefix table gives it no vendor. */
export function createDeviceRecord(fields) {
  return {
    mac: '02:00:5e:00:53:ab',
    customName: null,
    vendor: null,
    model: null,
    ip: null,
    nodeId: 'gateway',
    linkType: 'wireless',
    signalDbm: -50,
    rateMbps: 0,
    online: true,
    profileId: null,
    firstSeen: RECORD_TIME.toISOString(),
    lastSeen: RECORD_TIME.toISOString(),
    ...fields,
  };
}

/** One device per entry, with the key as its `customName` and, in lower case, its `mac`. */
export function createDeviceRecords(fieldsByName) {
  return Object.entries(fieldsByName).map(([name, fields]) =>
    createDeviceRecord({ mac: name.toLowerCase(), customName: name, ...fields }),
  );
}

import { Bonjour } from 'bonjour-service';

/** Announced as `_trellis-gw._tcp`. */
const SERVICE_TYPE = 'trellis-gw';

interface Advertisement {
  serial: string;
  port: number;
}

/** Announces the gateway over mDNS on the LAN. Returns a function that withdraws the service. */
export function advertiseGateway({ serial, port }: Advertisement): () => Promise<void> {
  const bonjour = new Bonjour();
  bonjour.publish({ name: `Trellis ${serial}`, type: SERVICE_TYPE, port, txt: { serial } });
  return () =>
    new Promise((resolve) => {
      bonjour.unpublishAll(() => bonjour.destroy(() => resolve()));
    });
}

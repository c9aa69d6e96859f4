import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, which one subscriber controls. */
export function getClientNetwork(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return 'unknown';
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

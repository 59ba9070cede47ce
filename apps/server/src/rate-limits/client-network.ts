import ipaddr from 'ipaddr.js';

/** The rate limit subject of a client address. An IPv6 subscriber controls a whole /64 network. */
export function getClientNetwork(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address;

  const ipv6Address = ipaddr.IPv6.parse(address);
  if (ipv6Address.isIPv4MappedAddress()) return ipv6Address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}

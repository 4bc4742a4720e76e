import ipaddr from 'ipaddr.js';
import { z } from 'zod';

/** Strict, unlike the library, which also reads `127.1` and takes `010` for octal. */
export const isIpv4 = (text: string) => z.regexes.ipv4.test(text);

/** One IP address in its usual spelling, or null. An IPv4 address inside an IPv6 one comes out as IPv4. */
export function parseAddress(text: string) {
  if (isIpv4(text)) return text;
  return /^[\da-f]*:[\da-f:.]+$/i.test(text) && ipaddr.IPv6.isValid(text)
    ? ipaddr.process(text).toString()
    : null;
}

/** An address, or a network such as `203.0.113.0/24`, spelt as a firewall lists it. */
export function parseNetwork(text: string) {
  const [, start = '', bits] = /^([^/]+)(?:\/(\d{1,3}))?$/.exec(text) ?? [];
  const address = parseAddress(start);
  if (address === null || bits === undefined) return address;
  const [family, allBits] = isIpv4(address) ? [ipaddr.IPv4, 32] : [ipaddr.IPv6, 128];
  if (Number(bits) >= allBits) return Number(bits) === allBits ? address : null;
  return `${family.networkAddressFromCIDR(`${address}/${Number(bits)}`).toString()}/${Number(bits)}`;
}

/** Takes both as the two functions above give them. */
export function networkContains(network: string, address: string) {
  if (!network.includes('/')) return network === address;
  const [parsed, range] = [ipaddr.parse(address), ipaddr.parseCIDR(network)];
  return parsed.kind() === range[0].kind() && parsed.match(range);
}

import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** Where a request comes from. One IPv6 household holds a whole /64, so that counts as one place. */
export function networkOf({ ip = "" }: Request) {
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}

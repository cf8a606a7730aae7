const WEB_ADDRESS = /^(?:(https?):\/\/)?([\p{L}\d.-]+(?::\d{1,5})?)(?:[/?#]\S*)?$/iu;

/** The server behind a typed host name or a pasted link. HTTPS, unless the text says otherwise. */
export function serverUrlFrom(typed: string) {
  const [, protocol = "https", host] = WEB_ADDRESS.exec(typed.trim()) ?? [];
  return host && `${protocol}://${host}`.toLowerCase();
}

/** Traffic to this host, or to a Unix socket, never leaves the machine, so it alone may go without TLS. */
export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d{1,3}){3}|\[::1\]|\/.+)$/i.test(host);

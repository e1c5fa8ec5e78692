const OWN_MACHINE = /^(localhost|.+\.localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;

/** Why a link to this server would fail on a colleague's phone. Browsers give no location over plain HTTP. */
export function linkProblem({
  hostname,
  protocol,
}: {
  hostname: string;
  protocol: string;
}): 'unreachable' | 'unencrypted' | null {
  if (OWN_MACHINE.test(hostname)) return 'unreachable';
  return protocol === 'https:' ? null : 'unencrypted';
}

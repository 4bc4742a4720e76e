export const problems = {
  'wrong-key': {
    title: 'Authentication failed: wrong API key',
    advice: 'Copy the key again from Settings › API in the panel. It changes whenever it is reset there.',
  },
  'not-whitelisted': {
    title: 'This phone isn’t on the whitelist',
    advice:
      'The panel answered but refused this address. Add it under Settings › API › IP whitelist, then try again.',
  },
  'locked-out': {
    title: 'Locked out for up to 1 hour',
    advice:
      'The panel blocks an address for an hour after 20 refused calls, even with the right key. Wait, use another network, or restart the panel.',
  },
  'basic-auth': {
    title: 'Authentication failed: wrong key, or not on the whitelist',
    advice:
      'The panel’s BasicAuth hides which it is. Check both the key and the IP whitelist under Settings › API. The BasicAuth password is not needed.',
  },
  'api-off': {
    title: 'The API may be off, or the address wrong',
    advice:
      'Switch the API on under Settings › API, and check the port. Some panels also answer this way to a wrong key, or when the whitelist contains an entry like 1.2.3.0/24.',
  },
  'access-denied': {
    title: 'The panel limits who may open it',
    advice:
      'It is bound to a domain, or allows only certain IPs. Use that domain as the address, or add this phone under Settings › Authorized IP.',
  },
  'needs-https': {
    title: 'This panel uses https',
    advice: 'It does not answer plain http on this port. Change the address to start with https.',
  },
  'certificate-untrusted': {
    title: 'This phone doesn’t trust the certificate',
    advice:
      'Most panels sign their own. Compare the fingerprint with the server’s before you trust it. No signed request has been sent.',
  },
  'certificate-changed': {
    title: 'The certificate has changed',
    advice:
      'If nobody renewed it, someone may be intercepting this connection. No signed request has been sent.',
  },
  'key-missing': {
    title: 'Enter the API key again',
    advice:
      'This phone no longer has the key, as happens after a restore from a backup. Nothing has been sent.',
  },
  'panel-closed': {
    title: 'The panel is closed',
    advice: 'It was switched off in the panel’s settings. Open it again over SSH.',
  },
  'panel-restarting': {
    title: 'The panel is restarting',
    advice:
      'The server answers but the panel behind it does not. Try again in a moment. If it does not return, run “bt restart” over SSH.',
  },
  'not-a-panel': {
    title: 'This is not a panel',
    advice:
      'Something else answered at this address. Check the host and port, and whether this Wi-Fi needs you to sign in first.',
  },
  'not-tls': {
    title: 'This port doesn’t use https',
    advice: 'Switch Panel SSL on in the panel’s settings, or change the address to start with http.',
  },
  'dropped-on-http': {
    title: 'The server closed the connection',
    advice: 'A panel that uses https does this to plain http. Otherwise the connection was lost: try again.',
  },
  'name-not-found': {
    title: 'The host name was not found',
    advice: 'Check its spelling, or use the server’s IP address. A private name may need your VPN.',
  },
  'connection-refused': {
    title: 'The server refused the connection',
    advice: 'Nothing is listening on this port. Check the port, and that the panel is running.',
  },
  unreachable: {
    title: 'The server cannot be reached',
    advice:
      'Check this phone’s connection, that the server is up, and that its firewall opens the panel’s port.',
  },
  timeout: {
    title: 'The server did not answer in time',
    advice: 'It may be down or overloaded, or a firewall may be blocking the panel’s port.',
  },
  dropped: {
    title: 'The connection dropped',
    advice: 'It was lost before the answer came. Try again.',
  },
  localNetwork: 'In this phone’s Settings, also check that Pilotlight may use Local Network and mobile data.',
  deviceTime: 'Check device time. This phone’s clock and the server’s disagree.',
  address: 'This phone’s address',
  certificate: {
    fingerprint: 'SHA-256 fingerprint',
    new: 'New SHA-256 fingerprint',
    old: 'Trusted until now',
    subject: 'Subject',
    expires: 'Expires',
    trust: 'Trust this certificate',
    needsBuild: 'A panel with a self-signed certificate needs a development build: Expo Go cannot pin one.',
  },
  tryHttps: 'Try https',
  tryHttp: 'Use http',
  details: 'Details',
  offlineBanner: 'No connection. Showing saved data; changes are disabled.',
  nearLockOut: {
    title: 'Risk a lock-out?',
    message:
      'The panel has refused {{count}} calls in a row. At about 20 it blocks this address for an hour. Fix the key or the whitelist first.',
  },
};

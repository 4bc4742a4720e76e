export const help = {
  title: 'How to connect',
  steps: 'In the panel',
  api: {
    title: 'Switch the API on',
    advice: 'Open Settings › API, switch it on and copy the key of 32 characters.',
  },
  whitelist: {
    title: 'Whitelist this phone',
    advice: 'Add its public IP in the same dialog. Test Connection shows the address that the panel sees.',
  },
  fingerprint: {
    title: 'Check the certificate',
    advice:
      'Before trusting a self-signed certificate, compare its fingerprint with what this prints on the server.',
  },
  command: 'Command',
  changing: 'When the phone’s address keeps changing',
  vpn: {
    title: 'A VPN with a fixed address',
    advice: 'The safest choice. Whitelist that one address, and it works on every network.',
  },
  range: {
    title: 'A range of addresses',
    advice:
      'Write both ends in full, as in 198.51.100.1-198.51.100.254. Avoid /24 and 198.51.100.*: they break the whitelist on most releases.',
  },
  anyone: {
    title: 'Any address: *',
    advice:
      'The key alone then gives root from anywhere, and so does any request seen over plain http. Use it only with https, and reset the key if the phone is lost.',
  },
};

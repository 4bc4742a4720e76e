export const settings = {
  security: 'Security',
  appearance: 'Appearance',
  language: 'Language',
  lock: {
    title: 'App lock',
    hint: 'Asks for the phone’s biometrics or passcode, and hides the app in the task switcher',
    locked: 'Pilotlight is locked',
    unlock: 'Unlock',
    prompt: 'Unlock Pilotlight',
    unavailable: 'Set up a passcode or biometrics on this phone first.',
  },
  theme: {
    title: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  about: {
    title: 'About',
    version: 'Version',
    deviceName: 'Device name',
    installationId: 'Installation ID',
    launchId: 'Launch ID',
    privacy: 'These identifiers are shown here and sent nowhere. Pilotlight talks only to your own servers.',
  },
};

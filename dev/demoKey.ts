/** The API key that every stand-in panel starts with. */
export const DEMO_KEY = 'PilotlightDemoKey0123456789abcde';

/** The passwords that tests give to the accounts they create. */
export const testPasswords = {
  database: 'Contract-Passw0rd',
  changed: 'Another-Passw0rd',
  ftp: 'ExampleFtp1',
  site: 'ExamplePass1',
  /** Short enough for a site's password on any panel. */
  visitor: 'Visit0r8',
  mysqlRoot: 'Private-Root-51',
  /** As it appears in the recordings. */
  recorded: 'Passw0rd1234',
  /** Searched for in everything that is stored or shown. */
  secret: 'NeverSavedPassw0rd',
  zip: 'open sesame 7',
  awkward: '-d "open" \\ 芝麻 $7\\',
  javaKeyStore: 'changeit',
};

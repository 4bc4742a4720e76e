export const databases = {
  gone: '{{name}} is no longer on this server',
  rules: {
    name: 'Use up to 64 characters from a–z, 0–9, _ and -, and do not start with -.',
    reserved: 'MySQL or the panel keeps this name for itself. Choose another.',
    passwordCharacters:
      'Use letters, digits and @ . ? ~ ! # $ % ^ * ( ) _ -. The panel refuses or alters the rest.',
    passwordLength: 'Use 8 to 64 characters.',
    accessEmpty: 'Enter localhost, one or more IP addresses, or % for anywhere.',
    host: '“{{host}}” is not localhost, an IP address, a range such as 192.0.2.%, or %.',
  },
  password: {
    doesNothing:
      'This panel release cannot change a password on {{engine}}: it reports success and leaves the old one in force. Update the panel, or run ALTER USER in the Terminal.',
    missesHosts:
      'When the user and the database have different names, this panel release changes the password for some hosts only, and can leave others with none. Update the panel, or run ALTER USER in the Terminal.',
    remoteOnOldPanel:
      'This panel release reports success without changing the password on newer MySQL and MariaDB, and a remote server’s version cannot be read. Update the panel, or run ALTER USER on that server.',
  },
};

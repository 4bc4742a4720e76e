export const databases = {
  title: 'Databases',
  count_one: '{{count}} database',
  count_other: '{{count}} databases',
  search: 'Search databases',
  empty: 'No databases yet',
  emptyHint: 'Type a name, and the user and a strong password are made for you.',
  gone: '{{name}} is no longer on this server',
  user: 'User',
  userNamed: 'User {{username}}',
  remote: 'remote',
  remoteHint: 'Kept on another MySQL server',
  shared: {
    name: 'Two databases on this panel are named {{name}}, and the panel could act on the wrong one. Do this in MySQL itself.',
    user: 'Two databases on this panel have the user {{username}}, and the panel could act on the wrong one. Manage its hosts in MySQL itself.',
  },
  rules: {
    name: 'Use up to 64 characters from a–z, 0–9, _ and -, and do not start with -.',
    reserved: 'MySQL or the panel keeps this name for itself. Choose another.',
    passwordCharacters:
      'Use letters, digits and @ . ? ~ ! # $ % ^ * ( ) _ -. The panel refuses or alters the rest.',
    passwordLength: 'Use 8 to 64 characters.',
    accessEmpty: 'Enter localhost, one or more IP addresses, or % for anywhere.',
    host: '“{{host}}” is not an IP address, a host name of up to 60 characters, a range such as 192.0.2.% or 192.0.2.0/24, or %.',
  },
  create: {
    action: 'Create Database',
    title: 'Create {{name}}',
    done: 'Created {{name}}',
    name: 'Name',
    nameHint: 'A name is enough: the rest is filled in for you.',
    charset: 'Charset',
  },
  login: {
    title: 'Connection details',
    host: 'Host',
    outsideHost: 'Host from elsewhere',
    database: 'Database',
  },
  password: {
    action: 'Change password',
    title: 'Change the password of {{name}}',
    done: 'Changed the password of {{name}}',
    label: 'New password',
    hint: 'A site that uses this database stops working until it has the new password.',
    doesNothing:
      'This panel release cannot change a password on {{engine}}: it reports success and leaves the old one in force. Update the panel first.',
    missesHosts:
      'When the user and the database have different names, this panel release changes the password for some hosts only, and can leave others with none. Update the panel first.',
    remoteOnOldPanel:
      'This panel release reports success without changing the password on newer MySQL and MariaDB, and a remote server’s version cannot be read. Update the panel first.',
    comesBack: 'If you change it only in MySQL, the next change of access brings the old password back.',
  },
  access: {
    action: 'Change access',
    title: 'Change access to {{name}}',
    done: 'Changed access to {{name}}',
    short: 'Access',
    label: 'Access host',
    hint: 'localhost, IP addresses or host names with commas between them, or % for anywhere. The server itself can always connect.',
    needsPassword:
      'The panel has no usable password stored for this user, so the new hosts would get none, or a wrong one. Change the password first.',
    anywhere: 'Anywhere',
    openToAll: 'With %, anyone who can reach MySQL’s port may try this password.',
  },
  note: {
    action: 'Edit note',
    title: 'Edit the note of {{name}}',
    done: 'Saved the note of {{name}}',
  },
  delete: {
    action: 'Delete database',
    title: 'Delete {{name}}',
    done: 'Deleted {{name}}',
    question: 'Delete {{name}}?',
    message: 'The database, all its data and its user are deleted. Its backup files stay on the server.',
    messageNoBackup: 'The database, all its data and its user are deleted. The panel has no backup of it.',
  },
  schedule: {
    short: 'Schedule',
    off: 'Off',
    daily: 'Back up daily',
    other: 'Back up on a schedule',
    offHint: 'Runs on the server, as a scheduled task',
    keeps_one: 'keeps {{count}} copy',
    keeps_other: 'keeps {{count}} copies',
    coversAll: 'one task for all databases',
    edit: 'Change the schedule',
    title: 'Back up {{name}} daily',
    time: 'Time',
    timeHint: 'On the server’s clock',
    copies: 'Copies to keep',
    copiesHint: 'Older scheduled backups are deleted. Those made by hand stay.',
  },
  backups: {
    count_one: '{{count}} backup',
    count_other: '{{count}} backups',
    none: 'No backup',
    empty: 'No backups yet',
    emptyHint: 'Tap Backup now, or switch on Back up daily.',
    beforeRestore: '{{when}} · before restore',
    missing: 'The file is missing',
    failedCheck: 'Failed its check',
    download: 'Download or share',
    showInFiles: 'Show in Files',
  },
  source: {
    backup: 'the backup of {{time}}',
    safetyCopy: 'the safety copy of {{time}}',
  },
  deleteBackup: {
    action: 'Delete backup',
    title: 'Delete a backup of {{name}}',
    question: 'Delete this backup of {{name}}?',
    message: 'This deletes {{source}}:\n{{file}}',
    done: 'Deleted {{source}}',
  },
  backUp: {
    action: 'Backup now',
    short: 'Back up',
    title: 'Back up {{name}}',
    dumping: 'Writing the file',
    waiting: 'Waiting for it to be listed',
    done_one: 'Backed up {{name}} and checked it: {{count}} table, {{size}}',
    done_other: 'Backed up {{name}} and checked it: {{count}} tables, {{size}}',
    doneUncompared_one:
      'Backed up {{name}}: {{count}} table, {{size}}. The file is whole, but could not be compared with the database.',
    doneUncompared_other:
      'Backed up {{name}}: {{count}} tables, {{size}}. The file is whole, but could not be compared with the database.',
    noRow: 'The panel reported success, but lists no new backup.',
    cannotTell:
      'No answer came, and no new backup of {{name}} is listed yet. If it is still running, it will appear when it ends.',
    unsound: 'Do not rely on the new backup of {{name}}. {{flaw}}',
    cut: 'Its file is damaged or cut short. Check the server’s free space.',
    notInMysql: 'MySQL has no such database, so the file is empty.',
    lacksTables_one: 'The database has {{count}} table, and the file has {{found}}.',
    lacksTables_other: 'The database has {{count}} tables, and the file has {{found}}.',
  },
  job: {
    unsafe: '“{{word}}” has characters that are not safe to pass to the server’s shell.',
    steps: {
      lock: 'Starting',
      check: 'Checking the file',
      connect: 'Connecting to MySQL',
      safety: 'Taking a safety copy',
      'keep-triggers': 'Saving the triggers',
      import: 'Importing',
      'put-triggers': 'Putting the triggers back',
    },
  },
  import: {
    action: 'Import',
    refused: {
      kind: '{{name}} is not a .sql, .gz or .zip file.',
      tar: '{{name}} is a tar archive. Unpack it, and import the .sql file inside.',
      empty: '{{name}} is empty.',
      large: '{{name}} is over {{limit}}. Compress it with gzip first.',
      needsJob:
        'The safe restore cannot run on {{name}}, and the panel’s own would let the file reach other databases or a root shell. Import it with a MySQL client, as the database’s user.',
    },
  },
  doubt: {
    cutShort: {
      question: 'This file may be cut short',
      message:
        'A whole dump ends with “Dump completed”, and {{source}} does not. That is normal for a file written by hand or by another tool. If it was cut, {{name}} will be left with part of its data.',
    },
    failedCheck: {
      question: 'This backup failed its check',
      message:
        'When it was made, {{source}} was cut short or lacked tables. {{name}} may be left with part of its data.',
    },
    unchecked: {
      question: 'This file could not be checked',
      message:
        'The server did not finish checking {{source}}. If it is cut short, {{name}} will be left with part of its data.',
    },
    action: 'Restore anyway',
  },
  restore: {
    title: 'Restore {{name}}',
    spoken: 'Restore {{source}}',
    done: 'Restored {{name}} from {{source}}.',
    effect: 'Tables in {{name}} are replaced with those in {{source}}. Tables that are not in it will stay.',
    safe: {
      question: 'Restore {{name}}?',
      message:
        'A safety copy is taken first, so you can undo this. Once started, it finishes on the server even if this phone loses its link.',
      action: 'Restore',
    },
    withoutSafety: {
      question: 'Restore {{name}} without a safety copy?',
      message: 'What those tables hold now is lost for good. There will be no Undo.',
      action: 'Restore without a safety copy',
    },
    panel: {
      question: 'Restore {{name}} with the panel’s own restore?',
      message:
        'The safe restore cannot run on this database. A panel backup noted “before restore” is taken first, but:\n• Triggers are lost, and that backup lacks them too.\n• The panel carries on after an error, and may still report success.\n• BaoTa passes the text of an error to a root shell, so use only a backup that you trust.',
      action: 'Use the panel’s restore',
    },
    keptTriggers_one: 'Put back the trigger {{names}}.',
    keptTriggers_other: 'Put back {{count}} triggers: {{names}}.',
    lostTrigger: 'A trigger no longer fits and was left out: {{error}}',
    safetyCopyHasIt: 'The safety copy has it.',
    noLastLine: 'The file does not end as a whole dump does, so check the data.',
    unchanged: '{{name}} was not restored, and nothing changed. {{cause}}',
    halfDone: '{{name}} may be only half restored. {{cause}}',
    cannotTell:
      'Pilotlight cannot tell how the restore of {{name}} ended, and it may still be running. Check the data before you try again. A copy taken before it is listed with the backups.',
    cause: {
      notStarted: 'The job never started on the server.',
      interrupted: 'The job was stopped on the server.',
      locked: 'Another restore of it is running.',
      missing: 'The file is no longer on the server.',
      damaged: 'The file is damaged, cut short or holds no SQL.',
      namesDatabase:
        'The file switches to another database, or creates or drops one. Remove its USE, CREATE DATABASE and DROP DATABASE lines and try again.',
      sqlFiles:
        'The zip holds {{found}} .sql files, and must hold exactly one. Unpack it, and import the file that you want.',
      connect: 'The safe restore could not connect to MySQL.\n{{error}}',
      safety: 'The safety copy failed.\n{{error}}',
    },
  },
};

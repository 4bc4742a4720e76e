export const databaseJobs = {
  steps: {
    dumping: 'Backing up the database',
    checking: 'Checking the file and the free space',
    loading: 'Loading the file',
    swapping: 'Swapping it in',
    saving: 'Saving the safety copy',
    emptying: 'Emptying the database',
    rollingBack: 'Putting the old data back',
  },
  plan: {
    inPlace:
      'The site will be down until this finishes, because this MySQL login cannot create a second database to load into.',
    patch:
      'This file runs on the live database. If a statement fails, those before it stay applied until you undo them.',
  },
  adaptations: {
    database: 'Database name {{from}} becomes {{to}}',
    definer: 'Definer {{from}} becomes {{to}}',
    collation: 'Collation {{from}} becomes {{to}}',
    mode: 'SQL mode {{from}} is left out',
    setting: 'Server-wide {{from}} is left out',
    function: 'Function {{from}} is marked READS SQL DATA, for the binary log',
    security: 'Function {{from}} runs as the database’s user, not as its caller',
    generated: 'Generated columns of {{from}} are calculated again',
  },
  lists: {
    replicas:
      'These replicas are connected: {{names}}. One that copies only some databases or tables may stop at the swap.',
    omitted: 'Not in the backup, because this MySQL login cannot read them: {{names}}',
    removedTables: 'Tables removed: {{names}}',
    keptTables: 'Tables kept: {{names}}',
    keptTriggers: 'The file has no triggers, so these were kept: {{names}}',
    droppedTriggers:
      'These triggers were removed, because the file lacks them and replaces their tables: {{names}}',
    skippedObjects:
      'MySQL refused to create or replace these, because a table or a privilege is missing: {{names}}',
  },
  result: {
    ranInPart: 'The file ran only in part.',
    setAside:
      'The safety copy could not be saved, so the old tables were kept in the MySQL database {{name}}. If the disk was full, free some space and back up: that saves the copy too.',
  },
  errors: {
    databaseGone: 'The panel no longer lists this database or its server.',
    mysqlUnreachable: 'MySQL could not be reached. Check that it is running. {{reason}}',
    mysqlDenied:
      'MySQL refused the login that the panel keeps. Correct the password in the panel. {{reason}}',
    mysqlLacksDatabase: 'The panel lists this database, but it does not exist in MySQL.',
    mysqlFailed: 'MySQL reported: {{reason}}',
    dumpFailed: 'The dump was incomplete, so it was not kept. {{reason}}',
    unreadableTables: 'MySQL cannot read these tables, which may be damaged: {{names}}.',
    safetyCopyFailed: 'The safety copy could not be made. {{cause}}',
    rollbackFailed:
      'Loading the file failed, and so did putting the old data back. The safety copy has it. {{cause}}',
    lowSpace: 'This was stopped because the disk of {{path}} was almost full.',
    replica: 'This MySQL server is a replica, or read-only. Restore on its source server.',
    referencedElsewhere:
      'Tables in another database have foreign keys to this one: {{names}}. Remove those keys first.',
    tablesBusy:
      'A long transaction, query or backup is using the tables, and waiting would block the site. Try again when it has finished.',
    keptTableKey:
      'The table {{table}} cannot be kept, because its foreign key does not fit the file’s tables. Remove that key, or choose to remove the tables that the file lacks. {{reason}}',
    lacksRights:
      'This MySQL login is not allowed to create or replace: {{names}}. Use a login with the SUPER privilege.',
    noDatabaseUser:
      'This database has no MySQL user for the file’s views, triggers and routines to run as. Give it one first.',
    noScratch: 'MySQL did not allow a second database to load into.',
    fileChanged: 'The file has changed since it was read. Choose it again.',
    fileEmpty: 'The file contains no SQL.',
    fileDamaged: 'The file is damaged or incomplete, and cannot be unpacked.',
    fileEncrypted: 'This zip has a password. Unpack it in Files, then import the SQL file.',
    fileIncomplete: 'The dump lacks its last line, so it may be incomplete.',
    partialBackup:
      'This backup seems to have only some of the tables. Restoring it would remove others, such as {{names}}. To keep them, import the backup’s file.',
    fileCut: 'The file is incomplete: a quote or comment in the statement at line {{line}} is never closed.',
    notSql: 'This is not an SQL file: line {{line}} does not start a statement.',
    severalFiles: 'This archive contains several SQL files: {{names}}. Unpack it in Files, then import one.',
    severalDatabases:
      'This file contains several databases: {{names}}. Export the one that you need by itself.',
    reachesElsewhere:
      'The statement at line {{line}} uses another database, {{name}}. A file may use only the database that it is imported into.',
    mayReachElsewhere:
      'The statement at line {{line}} uses dynamic SQL, a hidden routine or a file, and this MySQL login cannot limit it to one database. Give the panel an administrator’s login for this MySQL server.',
    oldClient:
      'The MySQL 5.5 client would take a backslash in {{name}} for a command. Remove it from the file, or upgrade MySQL.',
    statementFailed: 'The statement at line {{line}} failed: {{reason}}\n{{statement}}',
    statementTooLarge:
      'The statement at line {{line}} is {{sizeBytes}}, and this server accepts {{limitBytes}}. Raise max_allowed_packet in the MySQL config.',
  },
};

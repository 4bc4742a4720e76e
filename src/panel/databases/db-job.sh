# Usage: db-job.sh check|restore DATABASE FILE [SAFETY_FILE]
# Prints pid=, a step= line as each step starts, and exit=. The database is untouched before step=import.
# After it, exit 1 means that the import failed, 2 that a trigger no longer fits, and 3 both.
echo "pid=$$"
trap 'echo "exit=$?"' EXIT
trap 'exit 143' HUP INT TERM
set -eo pipefail
umask 077

server=/www/server
socket=/tmp/mysql.sock
mode=$1 database=$2 file=$3 safety=$4 folder=${0%/*}
export LC_ALL=C PATH=$server/mysql/bin:$PATH

sql_in_file() {
  case $file in
    *.gz) gzip -dc "$file" ;;
    *.zip) unzip -C -P '' -p "$file" '*.sql' -x '__MACOSX/*' 2> /dev/null ;;
    *) cat "$file" ;;
  esac
}

as() {
  MYSQL_PWD=$2 "$3" --no-defaults -S "$socket" -u"$1" --default-character-set=utf8mb4 \
    --max-allowed-packet=1G "${@:4}" "$database"
}
as_root() { as root "$root_password" "$@"; }

# An account that can write to this database alone. Views and foreign keys may read from others.
importer=pilot_$(echo "$database" | sha256sum | cut -c 1-10)
drop_importer() { as_root mysql -e "drop user $importer@localhost" 2> /dev/null || true; }
renew_importer() {
  importer_password=Aa1-$(head -c 18 /dev/urandom | base64)
  drop_importer
  as_root mysql <<< "create user $importer@localhost identified by '$importer_password'" 2>&1 | tail -n 1
  as_root mysql -e "grant all on \`${database//_/\\_}\`.* to $importer@localhost;
    grant select, references on *.* to $importer@localhost"
}

# What the file made without a DEFINER runs as the importer, which then stays, with a password nobody has.
retire_importer() {
  local its="_schema = database() and definer = '$importer@localhost'" defined
  defined=$(as_root mysql -Ne "select 1 from information_schema.views where table$its
    union select 1 from information_schema.routines where routine$its
    union select 1 from information_schema.triggers where trigger$its
    union select 1 from information_schema.events where event$its") || defined=unknown
  if [ -n "$defined" ]; then renew_importer; else drop_importer; fi
}

if [ "$mode" = restore ]; then
  echo step=lock
  exec 9> "$folder/../$database.lock"
  flock -n 9
fi

echo step=check
# The panel's own zips may hold a file for each table. In one from the phone, a second file is a second dump.
if [[ $file = */import.sql.zip ]]; then
  names=$(unzip -Z1 "$file" 2> /dev/null)
  count=$(grep -v '^__MACOSX/' <<< "$names" | grep -ci '\.sql$' || true)
  [ "$count" = 1 ] || { echo "sql_files=$count"; exit 1; }
fi

# Finds the plain ways to another database while nothing has changed yet. MySQL refuses the importer the rest.
sql_in_file | cut -c 1-400 | awk -v database="$database" -v folder="$folder" '
  function leaves(statement,  upper, words) {
    upper = toupper(statement)
    if (upper !~ /^ *(USE +[^ .]+ *$|(CREATE|DROP) +(OR REPLACE +)?(DATABASE|SCHEMA) )/) return 0
    if (!match(upper, /^ *(USE|CREATE +[A-Z]+ +IF NOT EXISTS) /)) return 1
    split(substr(statement, RLENGTH + 1), words, " ")
    return words[1] "" != database
  }
  { sub(/^\357\273\277/, ""); line = toupper($0); sub(/^[ \t]*(\/\*![0-9]+ )?/, "", line) }
  /^CREATE TABLE/ && !in_routine { tables++; completed = 0 }
  /^-- Dump completed/ { completed = 1 }
  line ~ /^(CREATE[^(\047]* )?TRIGGER([ \t`]|$)/ { print "" > (folder "/file-has-triggers") }
  line ~ /^DELIMITER[ \t]/ && NF == 2 { in_routine = $2 !~ /^;\r?$/ }
  line ~ /^\/\*/ { in_comment = 1 }
  /\*\// { in_comment = 0 }
  !in_routine && !in_comment {
    sub(/([\047"#]|-- ).*/, ""); gsub(/\/\*![0-9]+|\*\/|[`\t\r]/, " ")
    for (n = split($0, statements, ";"); n > 0; n--) switches += leaves(statements[n])
  }
  END {
    if (completed) print "" > (folder "/file-is-dump")
    print "lines=" NR, "tables=" tables + 0, "completed=" completed + 0, "switches=" switches + 0
    exit (NR == 0 || switches > 0)
  }'

# The password comes from the panel's own records, and never leaves the server.
echo step=connect
root_password=$(cd "$server/panel" && pyenv/bin/python -c "
import sys
sys.path.insert(0, 'class')
import public
print(public.M('config').where('id=?', (1,)).getField('mysql_root'))" | tail -n 1)
as_root mysql -Ne "select concat('live_tables=', count(*)) from information_schema.tables
  where table_schema = database() and table_type not in ('VIEW', 'SEQUENCE')"
[ "$mode" = restore ] || exit 0

trap 'code=$?; retire_importer > /dev/null 2>&1 || true; echo "exit=$code"' EXIT
renew_importer
# For definers, dump headers, and routines under a binary log. Each release knows only some of these names.
as_root mysql -e "grant super on *.* to $importer@localhost"
for right in 'set user' 'binlog admin' system_user set_any_definer allow_nonexistent_definer; do
  as_root mysql -e "grant $right on *.* to $importer@localhost" > /dev/null 2>&1 || true
done

case $(mysqldump --no-defaults --help) in *set-gtid-purged*) no_gtid=--set-gtid-purged=OFF ;; *) no_gtid= ;; esac

if [ -n "$safety" ]; then
  echo step=safety
  mkdir -p "${safety%/*}"
  as_root mysqldump $no_gtid --routines --events --triggers --hex-blob | gzip > "$safety.part" ||
    { rm -f "$safety.part"; exit 1; }
  mv "$safety.part" "$safety"
fi

# The panel's backups leave triggers out. A safety copy has exactly those that should exist, even if none.
# It is also our own dump, and goes in as root so that Undo never lacks a right.
keeps_triggers=true login=("$importer" "$importer_password")
case $file in */pilotlight/"$database"/*) keeps_triggers=false login=(root "$root_password") ;; esac
[ ! -e "$folder/file-has-triggers" ] || keeps_triggers=false

echo step=keep-triggers
if $keeps_triggers; then
  # Going without a safety copy is how a damaged table is mended, so its error must not stop the job.
  as_root mysqldump $no_gtid --force --no-data --no-create-info --skip-lock-tables --triggers \
    --add-drop-trigger > "$folder/triggers.sql" || [ -z "$safety" ]
fi

# A routine keeps its comments. Other tools put one before DELIMITER, which the client then fails to see.
if [ -e "$folder/file-is-dump" ]; then comments=--comments; else comments=--skip-comments; fi

echo step=import
failed=0
sql_in_file | as "${login[@]}" mysql --binary-mode $comments 2>&1 > /dev/null | tail -n 1 | cut -c 1-300 || failed=1

echo step=put-triggers
if $keeps_triggers; then
  { as_root mysql --force --comments < "$folder/triggers.sql" 2>&1 || true; } | grep '^ERROR' && failed=$((failed + 2))
  as_root mysql -Ne "select concat('trigger=', trigger_name) from information_schema.triggers
    where trigger_schema = database() order by 1" 2> /dev/null || true
fi
exit $failed

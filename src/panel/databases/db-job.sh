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
    *.zip) unzip -P '' -p "$file" '*.sql' -x '__MACOSX/*' 2> /dev/null ;;
    *) cat "$file" ;;
  esac
}

as_root() {
  "$1" --no-defaults -S "$socket" -uroot --default-character-set=utf8mb4 --max-allowed-packet=1G \
    "${@:2}" "$database"
}

if [ "$mode" = restore ]; then
  echo step=lock
  exec 9> "$folder/../$database.lock"
  flock -n 9
fi

# A USE, CREATE DATABASE or DROP DATABASE line would reach past the database that was chosen.
# A routine's "USE INDEX (...)" must not count, or its database could never be restored.
echo step=check
sql_in_file | cut -c 1-400 | awk -v mark="$folder/file-has-triggers" '
  { line = toupper($0); sub(/^[ \t]*(\/\*![0-9]+ )?/, "", line) }
  /^CREATE TABLE/ { tables++ }
  /^-- Dump completed/ { completed = 1 }
  line ~ /^USE([ \t]*`|[ \t]+[^ \t;(]+[ \t]*([^A-Z0-9_( \t]|$))/ { switches++ }
  line ~ /^(CREATE|DROP)[ \t]+(OR REPLACE )?(DATABASE|SCHEMA)/ { switches++ }
  line ~ /^(CREATE[^(\047]* )?TRIGGER([ \t`]|$)/ { print "" > mark }
  END {
    print "lines=" NR, "tables=" tables + 0, "completed=" completed + 0, "switches=" switches + 0
    exit (NR == 0 || switches > 0)
  }'

# The password comes from the panel's own records, and never leaves the server.
echo step=connect
MYSQL_PWD=$(cd "$server/panel" && pyenv/bin/python -c "
import sys
sys.path.insert(0, 'class')
import public
print(public.M('config').where('id=?', (1,)).getField('mysql_root'))" | tail -n 1)
export MYSQL_PWD
as_root mysql -Ne "select concat('live_tables=', count(*)) from information_schema.tables
  where table_schema = database() and table_type not in ('VIEW', 'SEQUENCE')"
[ "$mode" = restore ] || exit 0

case $(mysqldump --no-defaults --help) in *set-gtid-purged*) no_gtid=--set-gtid-purged=OFF ;; *) no_gtid= ;; esac

if [ -n "$safety" ]; then
  echo step=safety
  mkdir -p "${safety%/*}"
  as_root mysqldump $no_gtid --routines --events --triggers --hex-blob | gzip > "$safety.part" ||
    { rm -f "$safety.part"; exit 1; }
  mv "$safety.part" "$safety"
fi

# The panel's backups leave triggers out. A safety copy has exactly those that should exist, even if none.
keeps_triggers=true
case $file in */pilotlight/"$database"/*) keeps_triggers=false ;; esac
[ ! -e "$folder/file-has-triggers" ] || keeps_triggers=false

echo step=keep-triggers
if $keeps_triggers; then
  # Going without a safety copy is how a damaged table is mended, so its error must not stop the job.
  as_root mysqldump $no_gtid --force --no-data --no-create-info --skip-lock-tables --triggers \
    --add-drop-trigger > "$folder/triggers.sql" || [ -z "$safety" ]
fi

echo step=import
failed=0
sql_in_file | as_root mysql --binary-mode 2>&1 > /dev/null | tail -n 1 | cut -c 1-300 || failed=1

echo step=put-triggers
if $keeps_triggers; then
  { as_root mysql --force < "$folder/triggers.sql" 2>&1 || true; } | grep '^ERROR' && failed=$((failed + 2))
  as_root mysql -Ne "select concat('trigger=', trigger_name) from information_schema.triggers
    where trigger_schema = database() order by 1" 2> /dev/null || true
fi
exit $failed

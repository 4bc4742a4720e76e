# Usage: file-job.sh copy|move|move_if_free|replace|unpack|unpack_over|check ARGUMENTS, with absolute paths.
# Prints pid=, the first lines of any complaint, and exit=. fileJob.ts words the exit codes from 70 up.

is_folder() { [ -d "$1" ] && [ ! -L "$1" ]; }

# Root alone can enter it, and on the same disk a move out of it is a rename.
stage_beside() {
  stage=$(mktemp -d "${1%/*}/.pilotlight-XXXXXX")
  trap 'rm -rf "$stage"' EXIT
}

refuse_other_kinds() {
  local item
  if is_folder "$1" && is_folder "$2"; then
    for item in "$1"/*; do refuse_other_kinds "$item" "$2/${item##*/}"; done
  elif is_folder "$2" || { is_folder "$1" && [[ -e $2 || -L $2 ]]; }; then
    echo "${2/\/.\///}"
    exit 70
  fi
}

# By renames alone, so what fails stays where it was, and a folder that exists keeps its owner and mode.
merge() {
  local item failed=0
  if is_folder "$1" && is_folder "$2"; then
    for item in "$1"/*; do merge "$item" "$2/${item##*/}" || failed=1; done
    [ $failed = 0 ] && rmdir "$1"
  else
    mv -fT "$1" "$2"
  fi
}

move() {
  [ ! "${1%/*}/" -ef "${2%/*}/" ] || { echo "$2"; exit 71; }
  refuse_other_kinds "$1" "$2"
  merge "$1" "$2" || exit 72
}

move_if_free() {
  [[ ! -e $2 && ! -L $2 ]] || { echo "$2"; exit 76; }
  move "$1" "$2"
}

copy() {
  stage_beside "$2"
  cp -aHT "$1" "$stage/new"
  move "$stage/new" "$2"
}

# Takes NEW OLD. Once staged, NEW cannot be swapped for a link. The panel keeps a .user.ini locked.
replace() {
  stage_beside "$2"
  mv -T "$1" "$stage/new"
  [ ! -L "$stage/new" ]
  chown --reference="$2" "$stage/new"
  chmod --reference="$2" "$stage/new"
  [[ $2 != */.user.ini ]] || chattr -i "$2" || true
  mv -fT "$stage/new" "$2"
  [[ $2 != */.user.ini ]] || chattr +i "$2" || true
}

# unzip exits with 1 both for a harmless warning and for files that it skipped.
unzip_whole() {
  local status=0
  unzip -P "$2" -o "$1" -d "$stage/new" > /dev/null 2> "$stage/complaints" || status=$?
  if grep -q 'skipping:.*password$' "$stage/complaints"; then exit 73; fi
  if grep 'skipping:' "$stage/complaints"; then exit 74; fi
  [ $status -le 1 ] || { cat "$stage/complaints"; exit 74; }
}

# Takes ARCHIVE PASSWORD OWNER. The files go to the owner of the archive's folder, or to OWNER if that is root.
extract() {
  local owner=$3
  stage_beside "$1"
  mkdir "$stage/new"
  case $1 in
    *.zip) unzip_whole "$1" "$2" ;;
    *) tar -xf "$1" -C "$stage/new" --warning=no-unknown-keyword || exit 74 ;;
  esac
  [ -n "$(ls -A "$stage/new")" ] || exit 74
  [ -O "${1%/*}/" ] || owner=--reference=${1%/*}/
  if [ -n "$owner" ]; then
    chmod -R go-w "$stage/new"
    chown -hR "$owner" "$stage/new"
  fi
}

unpack() {
  extract "${@:2}"
  mv -T "$stage/new" "$1"
}

# The dot lets the folder itself be a link.
unpack_over() {
  extract "${@:2}"
  move "$stage/new" "$1/."
}

check() { gzip -t "$1" 2> /dev/null || { echo "$1"; exit 75; }; }

echo "pid=$$"
umask 022
shopt -s dotglob nullglob
# The panel cannot read output that is not UTF-8.
(set -e; "$@") 2>&1 | sed -n '/./p' | sed -n 1,2p | iconv -c -f UTF-8 -t UTF-8
printf '\nexit=%s\n' "${PIPESTATUS[0]}"

# A throwaway PostgreSQL on loopback. start_postgres installs it if needed, and sets TEST_DATABASE_URL.

postgres_bin() { ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1; }

# PostgreSQL refuses to run as root.
as_database_owner() {
  if [ "$(id -u)" = 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}

start_postgres() {
  if [ ! -x "$(postgres_bin)/initdb" ]; then
    apt-get update -qq
    apt-get install -y -qq postgresql
  fi
  postgres_data=$1/postgres
  mkdir "$postgres_data"
  if [ "$(id -u)" = 0 ]; then chmod 711 "$1" && chown postgres "$postgres_data"; fi

  local port
  port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')
  as_database_owner "$(postgres_bin)/initdb" --auth=trust --username=postgres --encoding=UTF8 --no-locale --no-sync "$postgres_data" >/dev/null
  as_database_owner "$(postgres_bin)/pg_ctl" start --silent --pgdata="$postgres_data" --log="$postgres_data/log" \
    --options="-h 127.0.0.1 -p $port -k $postgres_data -c fsync=off -c max_connections=300"
  export TEST_DATABASE_URL=postgres://postgres@127.0.0.1:$port/postgres
  PATH=$(postgres_bin):$PATH
}

crash_and_restart_postgres() {
  as_database_owner "$(postgres_bin)/pg_ctl" restart --silent --mode=immediate --pgdata="$postgres_data" --log="$postgres_data/log"
}

stop_postgres() {
  if [ -n "${postgres_data:-}" ]; then
    as_database_owner "$(postgres_bin)/pg_ctl" stop --silent --mode=immediate --pgdata="$postgres_data" || true
  fi
}

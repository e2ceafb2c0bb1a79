#!/bin/sh
# Installs this checkout on Debian 13, behind Caddy, with nightly backups. Run it again to upgrade.
set -eu
umask 022
cd "$(dirname "$0")"
name=${1:-}

[ "$(id -u)" = 0 ] || { echo 'Run this as root.' >&2; exit 1; }
if [ ! -e /etc/hairline.env ] && ! printf %s "$name" | grep -Eqx '[A-Za-z0-9][A-Za-z0-9.-]*'; then
  echo "Give the server's name, such as: $0 cracks.example.org" >&2
  exit 1
fi

apt-get update -qq
command -v npm >/dev/null || node_packages='nodejs npm'
DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends \
  ca-certificates caddy g++ make python3 ${node_packages:-}

# The running version is replaced only once the new one has been built, and its data backed up.
rm -rf /opt/hairline.new
./build.sh /opt/hairline.new
if [ -e /etc/hairline.env ] && systemctl is-active --quiet hairline; then
  hairline backup /var/backups/hairline/before-upgrade --keep 1 || [ $? = 2 ]
  systemctl stop hairline
fi
rm -rf /opt/hairline
mv /opt/hairline.new /opt/hairline

id hairline >/dev/null 2>&1 || useradd --system --home-dir /var/lib/hairline --shell /usr/sbin/nologin hairline
install -d -o hairline -g hairline -m 700 /var/lib/hairline /var/backups/hairline
install -m 755 hairline /usr/local/bin/
install -m 644 hairline.service hairline-backup.service hairline-backup.timer /etc/systemd/system/

if [ ! -e /etc/hairline.env ]; then
  sed "s/cracks.example.org/$name/" Caddyfile >/etc/caddy/hairline.caddy
  grep -qx 'import hairline.caddy' /etc/caddy/Caddyfile || printf '\nimport hairline.caddy\n' >>/etc/caddy/Caddyfile
  sed "s/cracks.example.org/$name/" hairline.env | install -g hairline -m 640 /dev/stdin /etc/hairline.env
fi

systemctl daemon-reload
systemctl enable hairline caddy hairline-backup.timer
systemctl reload-or-restart hairline caddy hairline-backup.timer
echo 'Installed. Settings are in /etc/hairline.env. Give Caddy a minute to get its certificate, then run: hairline check'

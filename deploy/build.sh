#!/bin/sh
# Builds this checkout into the new folder $1: the server, the web app, and exactly the packages of the lockfile.
set -eu
target=$(realpath -m "$1")
cd "$(dirname "$0")/.."

echo 'Building Hairline. This takes some minutes.'
mkdir "$target"
npm pack --loglevel=warn --pack-destination "$target"
cp package-lock.json "$target"
cd "$target"
tar -xzf hairline-*.tgz --strip-components=1
rm hairline-*.tgz
# That script builds the web app, which the package already holds.
npm pkg delete scripts.prepare
npm ci --omit=dev

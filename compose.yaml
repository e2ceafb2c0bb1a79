# Hairline on PostgreSQL, behind Caddy, which gets a TLS certificate for DOMAIN by itself.
# Put DOMAIN and POSTGRES_PASSWORD in .env, with any other setting of docs/hosting.md.
services:
  hairline:
    build: .
    restart: unless-stopped
    env_file: .env
    init: true
    # These win over .env: the route from Caddy and the volumes depend on them.
    environment:
      HOST: 0.0.0.0
      PORT: 4180
      DATA_DIR: /data
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      DATABASE_URL: postgres://hairline@postgres/hairline
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      TRUST_PROXY: uniquelocal
    volumes: [data:/data, backups:/backups]
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: hairline
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: [postgres:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, hairline]
      interval: 5s

  caddy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to hairline:4180
    ports: ['80:80', '443:443']
    volumes: [caddy:/data]

volumes:
  data:
  backups:
  postgres:
  caddy:

# Two Muster servers on 127.0.0.1:8081 and 8082, for nginx.conf to stand in front of.
# Put the variables marked `?` in a .env file beside this one. Make each secret with `openssl rand -hex 32`:
# some become part of a URL.
# Media needs the host's network, so Muster shares it and reaches everything on loopback.
name: muster

x-muster: &muster
  build: ..
  network_mode: host
  restart: unless-stopped
  stop_grace_period: 20s
  ulimits:
    nofile: 65536
  volumes:
    - data:/data
  depends_on:
    postgres:
      condition: service_healthy
    valkey:
      condition: service_started

x-settings: &settings
  MUSTER_HOST: 127.0.0.1
  MUSTER_PUBLIC_URL: https://${DOMAIN:?}
  MUSTER_TRUST_PROXY: 127.0.0.1
  MUSTER_DATABASE_URL: postgres://muster:${POSTGRES_PASSWORD:?}@127.0.0.1/muster
  MUSTER_REDIS_URL: redis://:${VALKEY_PASSWORD:?}@127.0.0.1
  MUSTER_SMTP_URL: ${MUSTER_SMTP_URL:-}
  MUSTER_MAIL_FROM: ${MUSTER_MAIL_FROM:-}
  MUSTER_MAIL_PER_MINUTE: ${MUSTER_MAIL_PER_MINUTE:-}
  MUSTER_MAIL_PER_DAY: ${MUSTER_MAIL_PER_DAY:-}
  MUSTER_SMTP_ALLOW_PLAINTEXT: ${MUSTER_SMTP_ALLOW_PLAINTEXT:-}
  MUSTER_SMTP_OAUTH_TOKEN_URL: ${MUSTER_SMTP_OAUTH_TOKEN_URL:-}
  MUSTER_SMTP_OAUTH_CLIENT_ID: ${MUSTER_SMTP_OAUTH_CLIENT_ID:-}
  MUSTER_SMTP_OAUTH_CLIENT_SECRET: ${MUSTER_SMTP_OAUTH_CLIENT_SECRET:-}
  MUSTER_SMTP_OAUTH_SCOPE: ${MUSTER_SMTP_OAUTH_SCOPE:-}
  MUSTER_SMTP_OAUTH_REFRESH_TOKEN: ${MUSTER_SMTP_OAUTH_REFRESH_TOKEN:-}
  MUSTER_JANUS_URL: ws://127.0.0.1:8188
  MUSTER_JANUS_SECRET: ${JANUS_SECRET:?}
  MUSTER_TURN_URL: turn:${DOMAIN:?}:3478,turn:${DOMAIN:?}:3478?transport=tcp
  MUSTER_TURN_SECRET: ${TURN_SECRET:?}

x-media: &media
  build:
    dockerfile_inline: |
      FROM debian:bookworm-slim
      RUN apt-get update && apt-get install -y --no-install-recommends janus coturn
      USER nobody
  network_mode: host
  restart: unless-stopped
  # Each caller takes several sockets.
  ulimits:
    nofile: 65536

services:
  muster-1:
    <<: *muster
    environment:
      <<: *settings
      MUSTER_PORT: 8081

  muster-2:
    <<: *muster
    environment:
      <<: *settings
      MUSTER_PORT: 8082

  postgres:
    image: postgres:17
    restart: unless-stopped
    command: -c shared_buffers=512MB
    environment:
      POSTGRES_USER: muster
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    ports:
      - 127.0.0.1:5432:5432
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U muster
      interval: 2s
      # The first start creates the database, and a start after a crash replays its log.
      start_period: 5m

  valkey:
    image: valkey/valkey:8
    restart: unless-stopped
    command: ['valkey-server', '--save', '', '--requirepass', '${VALKEY_PASSWORD:?}']
    ports:
      - 127.0.0.1:6379:6379

  janus:
    <<: *media
    command: ['janus', '--configs-folder=/config', '--apisecret=${JANUS_SECRET:?}']
    volumes:
      - ./janus:/config:ro

  coturn:
    <<: *media
    command:
      - turnserver
      - -c
      - /config/turnserver.conf
      - --static-auth-secret=${TURN_SECRET:?}
      - --db=/tmp/turndb
      - --pidfile=/tmp/turnserver.pid
    volumes:
      - ./coturn:/config:ro

volumes:
  data:
  postgres:

# One machine: Postgres, one API and one worker on a shared volume. Settings go in .env; see docs/production.md.
x-surf: &surf
  build: .
  restart: unless-stopped
  stop_grace_period: 30s
  env_file: .env
  environment:
    DATABASE_URL: postgres://surf:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/surf
  volumes: [files:/data]
  depends_on:
    postgres: { condition: service_healthy }

services:
  api:
    <<: *surf
    command: serve --role api
    # Put a proxy that ends TLS in front of this port.
    ports: ['127.0.0.1:3000:3000']
  worker:
    <<: *surf
    command: serve --role worker
  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: surf
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U surf
      interval: 5s

volumes:
  database:
  files:

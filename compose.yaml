# Fill in .env, then run `docker compose up --build --detach`. Put a reverse proxy with TLS in front
# of port 4000, and set PROXY_HOPS.
services:
  rainpot:
    build:
      context: .
      args:
        SENTRY_DSN: ${SENTRY_DSN:-}
    env_file: .env
    environment:
      DATABASE_URL: postgres://rainpot:${POSTGRES_PASSWORD:?Set it in .env}@database/rainpot
      UPLOAD_DIR: /photos
      HOST: 0.0.0.0
      PORT: 4000
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - photos:/photos
      # Your payment module and legal pages.
      - ./operator:/rainpot/operator:ro
    depends_on:
      database:
        condition: service_healthy
    stop_grace_period: 30s
    restart: unless-stopped

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: rainpot
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host localhost --username rainpot
      interval: 5s
      retries: 12
    restart: unless-stopped

volumes:
  database:
  photos:

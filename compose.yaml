# docs/deployment.md says what belongs in the .env file beside this one.
name: shift-planning

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    command: ['caddy', 'reverse-proxy', '--from', '${DOMAIN:?}', '--to', 'app:3000']
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']

  app:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      DATABASE_URL: postgres://shift:${POSTGRES_PASSWORD:?}@database/shift
      JWT_SECRET: ${JWT_SECRET:?}
      # The app publishes no port, so only these containers reach it.
      TRUSTED_PROXIES: uniquelocal
    volumes: ['app:/data']
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:17
    # Keeps the values of a refused row out of the log.
    command: postgres -c log_error_verbosity=terse
    restart: unless-stopped
    environment:
      POSTGRES_USER: shift
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username shift
      interval: 5s
      retries: 20

  weather:
    profiles: [weather]
    image: ghcr.io/open-meteo/open-meteo
    restart: unless-stopped
    volumes: ['weather:/app/data']

  weather-sync:
    profiles: [weather]
    image: ghcr.io/open-meteo/open-meteo
    restart: unless-stopped
    command: sync dwd_icon temperature_2m,weather_code --past-days 1 --repeat-interval 30
    volumes: ['weather:/app/data']

volumes:
  app:
  certificates:
  database:
  weather:

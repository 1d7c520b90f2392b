name: docktally

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-application: &application
  <<: *service
  build: ../server
  env_file: .env
  environment:
    ALLOWED_HOSTS: ${DOMAIN:?Set it in .env}
    SECRET_KEY: ${SECRET_KEY:?Set it in .env}
    EMAIL_URL: ${EMAIL_URL:?Set it in .env}
    DATABASE_URL: postgres://docktally:${POSTGRES_PASSWORD:?Set it in .env}@postgres/docktally
    REDIS_URL: redis://redis
  volumes:
    - media:/data/media
  init: true
  stop_grace_period: 30s
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  proxy:
    <<: *service
    image: caddy:2.11
    environment:
      DOMAIN: ${DOMAIN}
      TLS: ${TLS:?Set it in .env}
      SERVER_ADDRESSES: ${SERVER_ADDRESSES:-server:8000}
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - ./certificates:/certificates:ro
      - proxy:/data

  server:
    <<: *application
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen("http://127.0.0.1:8000/health/ready")
      interval: 15s
      start_period: 30s

  worker:
    <<: *application
    command: celery --app config --quiet worker --concurrency 2 --without-gossip --without-mingle

  scheduler:
    <<: *application
    command: celery --app config --quiet beat --schedule /tmp/celerybeat-schedule

  migrate:
    <<: *application
    command: python manage.py migrate
    restart: "no"
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    <<: *service
    image: postgres:17
    environment:
      POSTGRES_USER: docktally
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - postgres:/var/lib/postgresql/data
    shm_size: 256mb
    healthcheck:
      # Over TCP, since the image's first start runs a temporary server on the Unix socket.
      test: pg_isready --host 127.0.0.1 --username docktally
      interval: 5s
      start_period: 60s

  redis:
    <<: *service
    image: redis:7
    # Redis holds nothing that PostgreSQL cannot replace.
    command: redis-server --save ""

volumes:
  media:
  postgres:
  proxy:

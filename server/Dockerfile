FROM python:3.11-slim AS dependencies

RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction


FROM python:3.11-slim

RUN useradd --uid 10001 --user-group docktally \
    && install --directory --owner docktally --group docktally /data/media
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY . .

ENV PATH=/app/.venv/bin:$PATH \
    PYTHONUNBUFFERED=1 \
    MEDIA_ROOT=/data/media \
    WEB_CONCURRENCY=2
USER docktally
EXPOSE 8000

# The keep-alive timeout exceeds the proxy's, so the proxy never reuses a closing connection.
CMD ["uvicorn", "config.asgi:application", "--host", "0.0.0.0", "--lifespan", "off", \
     "--timeout-keep-alive", "75", "--timeout-graceful-shutdown", "25", \
     "--ws-max-size", "4096", "--ws-per-message-deflate", "false"]

"""Creates and drops the database that DATABASE_URL names."""

import psycopg
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SEC = 5


def connect_to_maintenance_database() -> psycopg.Connection:
    parameters = {
        **connection.get_connection_params(),
        "dbname": "postgres",
        "connect_timeout": CONNECT_TIMEOUT_SEC,
    }
    return psycopg.connect(**parameters, autocommit=True)


def create_database_if_missing() -> None:
    name = connection.settings_dict["NAME"]
    with connect_to_maintenance_database() as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            server.execute(statement.format(sql.Identifier(name)))


def drop_database() -> None:
    name = connection.settings_dict["NAME"]
    with connect_to_maintenance_database() as server:
        server.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))

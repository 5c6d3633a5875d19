from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql

from dev.demo.seed import seed_demo_team


class Command(BaseCommand):
    help = "Create and migrate the development database, and seed the demo team once."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="drop the database and flush the Redis index first"
        )
        parser.add_argument("--no-seed", action="store_true", help="leave out the demo team")

    def handle(self, *args: Any, **options: Any) -> None:
        prepare_redis(reset=options["reset"])
        create_database(reset=options["reset"])
        call_command("migrate", verbosity=0)
        if not options["no_seed"]:
            seed_demo_team()


def prepare_redis(*, reset: bool) -> None:
    client = redis.Redis.from_url(settings.REDIS_URL)
    try:
        client.ping()
    except redis.RedisError as error:
        raise CommandError(f"Cannot reach Redis. Start it, or set REDIS_URL. {error}") from error
    if reset:
        client.flushdb()


def create_database(*, reset: bool) -> None:
    parameters = connection.get_connection_params()
    name = sql.Identifier(parameters["dbname"])
    try:
        maintenance = psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise CommandError(
            f"Cannot reach PostgreSQL. Start it, or set DATABASE_URL. {cause}"
        ) from error
    with maintenance:
        if reset:
            maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if not maintenance.execute(query, [parameters["dbname"]]).fetchone():
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(name))

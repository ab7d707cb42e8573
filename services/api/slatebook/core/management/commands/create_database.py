from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.db import connection


class Command(BaseCommand):
    help = "Create the database named in DATABASE_URL, with the required collation, if missing."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--drop-existing", action="store_true", help="Delete all data first.")

    def handle(self, *args: Any, drop_existing: bool, **options: Any) -> None:
        database_name = connection.ops.quote_name(connection.settings_dict["NAME"])
        server_connection = connection.copy()
        server_connection.settings_dict["NAME"] = ""
        with server_connection.cursor() as cursor:
            if drop_existing:
                cursor.execute(f"DROP DATABASE IF EXISTS {database_name}")
            cursor.execute(
                f"CREATE DATABASE IF NOT EXISTS {database_name} "
                "CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci"
            )
        server_connection.close()

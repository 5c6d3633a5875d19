import json
from pathlib import Path
from typing import Any

import msgspec
from django.core.management.base import BaseCommand, CommandError, CommandParser

from flipcrate.api.casing import to_camel_case
from flipcrate.parsing.candidates import is_candidate
from flipcrate.parsing.headers import parse_headers
from flipcrate.parsing.parser import parse_email


class Command(BaseCommand):
    help = "Prints what the parser extracts from each .eml file, as one JSON object per line."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+", type=Path, metavar="FILE")

    def handle(self, *args: Any, paths: list[Path], **options: Any) -> None:
        for path in paths:
            try:
                raw_message = path.read_bytes()
            except OSError as error:
                raise CommandError(f"Cannot read path={path}: {error.strerror}") from error
            self.stdout.write(json.dumps(describe_message(raw_message)))


def describe_message(raw_message: bytes) -> dict[str, Any]:
    email = parse_email(raw_message)
    return {
        **camelize_keys(msgspec.to_builtins(email)),
        "trackingNumbers": [shipment.tracking_number for shipment in email.shipments],
        "postalCode": (email.ship_to and email.ship_to.postal_code) or None,
        "isCandidate": is_candidate(parse_headers(raw_message)),
    }


def camelize_keys(value: Any) -> Any:
    if isinstance(value, dict):
        return {to_camel_case(key): camelize_keys(child) for key, child in value.items()}
    if isinstance(value, list | tuple):
        return [camelize_keys(child) for child in value]
    return value

"""The timezones, currencies and phone regions that a workspace can choose."""

from functools import cache
from importlib.resources import files
from typing import Any
from zoneinfo import available_timezones

import phonenumbers
from babel import Locale
from babel.core import get_global
from babel.numbers import get_currency_name, get_currency_precision, get_territory_currencies

FALLBACK_PHONE_REGION = "US"
PHONE_REGIONS = frozenset(phonenumbers.SUPPORTED_REGIONS)
TIMEZONE_NAMES = frozenset(available_timezones() - {"Factory", "localtime"})
CURRENCY_CODES = frozenset(
    code for region in PHONE_REGIONS for code in get_territory_currencies(region)
)


def get_timezone_region(timezone: str) -> str | None:
    canonical_name = get_global("zone_aliases").get(timezone, timezone)
    region = get_global("zone_territories").get(canonical_name)
    return str(region) if region in PHONE_REGIONS else None


def format_timezone_label(timezone: str) -> str:
    """Return a label such as "New York time", for messages and e-mails."""
    city = timezone.rpartition("/")[2].replace("_", " ")
    return f"{city} time"


def list_city_timezones() -> list[str]:
    """Return the names in tzdata's zone.tab, which omits aliases such as Africa/Asmera."""
    lines = (files("tzdata.zoneinfo") / "zone.tab").read_text(encoding="utf-8").splitlines()
    names = [line.split("\t")[2] for line in lines if not line.startswith("#")]
    return sorted(name for name in names if get_timezone_region(name))


@cache
def list_regional_options() -> dict[str, Any]:
    region_names = Locale("en").territories
    return {
        "timezones": [*list_city_timezones(), "UTC"],
        "currencies": [
            {
                "code": code,
                "name": get_currency_name(code, locale="en"),
                "digits": get_currency_precision(code),
            }
            for code in sorted(CURRENCY_CODES)
        ],
        "phone_regions": [
            {"code": code, "name": region_names[code]}
            for code in sorted(PHONE_REGIONS, key=lambda code: region_names[code])
        ],
    }

from datetime import timedelta

from app.core.inputs import convert_digits_to_ascii

MAX_LINE_COUNT = 8
MAX_QUANTITY_KG = 100_000
MAX_PREFERRED_DATE_DAYS = 60
AUTO_COMPLETE_HOURS = 48
AUTO_COMPLETE_DELAY = timedelta(hours=AUTO_COMPLETE_HOURS)
NO_PROJECT_KEY = ""


def compute_project_key(project_name: str | None) -> str:
    """Return one key for all spellings that differ in letter case, spacing or digit script."""
    if project_name is None:
        return NO_PROJECT_KEY
    return "".join(convert_digits_to_ascii(project_name).casefold().split())

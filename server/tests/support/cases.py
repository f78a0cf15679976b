import json
from pathlib import Path

import pytest

CASES_PATH = Path(__file__).parents[3] / "test-cases" / "program-rules.json"
SHARED_CASES = json.loads(CASES_PATH.read_text(encoding="utf-8"))


def parametrize_shared_cases(table_name):
    """Run a test for each `case` of a table that also tests the app."""
    return pytest.mark.parametrize(
        "case", SHARED_CASES[table_name], ids=lambda case: case.get("name", case.get("input"))
    )

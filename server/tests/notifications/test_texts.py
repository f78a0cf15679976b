import re

import pytest

from app.notifications.models import NotificationType
from app.notifications.texts import TEMPLATES, TERMS


def list_placeholders(language, notification_type):
    return sorted(re.findall(r"{\w+}", " ".join(TEMPLATES[language][notification_type])))


@pytest.mark.parametrize("notification_type", list(NotificationType))
def test_both_languages_use_the_same_placeholders(notification_type):
    assert list_placeholders("hi", notification_type) == list_placeholders("en", notification_type)


def test_both_languages_have_the_same_terms():
    assert TERMS["hi"].keys() == TERMS["en"].keys()

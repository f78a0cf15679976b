from datetime import timedelta
from decimal import Decimal

RUPEES_PER_POINT = Decimal("0.25")
MIN_POINTS = 400
DAILY_LIMIT = 3
PRESET_POINTS = (400, 800, 2_000, 4_000)
REVIEW_WINDOW = timedelta(days=30)

"""Add the eight products with their starting rates"""

from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

COLUMN_NAMES = ("id", "display_index", "active", "line", "name_en", "name_hi", "points_per_tonne")
PRODUCTS = (
    ("rebar", "Rebar", "सरिया", 50),
    ("premium_bar", "Premium bar", "प्रीमियम सरिया", 70),
    ("wires", "Wires", "तार", 40),
    ("round", "Round bars", "राउंड बार", 45),
    ("square", "Square bars", "स्क्वायर बार", 45),
    ("angles", "Angles", "एंगल", 55),
    ("channels", "Channels", "चैनल", 55),
    ("girders", "Girders", "गर्डर", 60),
)

products = sa.table("products", *map(sa.column, COLUMN_NAMES))


def upgrade() -> None:
    rows = [(uuid4(), index, True, *product) for index, product in enumerate(PRODUCTS)]
    op.execute(products.insert().values(rows))


def downgrade() -> None:
    op.execute(products.delete())

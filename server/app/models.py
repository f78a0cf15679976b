"""The metadata of every table, which importing its model registers."""

from sqlmodel import SQLModel

import app.auth.models
import app.backoffice.models
import app.catalog.models
import app.deliveries.models
import app.notifications.models
import app.orders.models
import app.points.models
import app.redemptions.models
import app.users.models  # noqa: F401

metadata = SQLModel.metadata

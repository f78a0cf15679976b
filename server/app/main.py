"""Production entry point: uvicorn app.main:app"""

import sys

from uvicorn.config import STARTUP_FAILURE

from app.app_factory import create_app
from app.core.logging import configure_logging
from app.core.settings import ProductionSettings, load_settings
from app.gateways import create_gateways

configure_logging()
try:
    settings = load_settings(ProductionSettings)
except SystemExit as error:
    sys.stderr.write(f"{error}\n")
    # After any other exit code, `uvicorn --workers` respawns the process without end.
    sys.exit(STARTUP_FAILURE)
app = create_app(settings, create_gateways(settings))

"""Production entry point: uvicorn app.main:app"""

from app.app_factory import create_app
from app.core.logging import configure_logging
from app.core.settings import ProductionSettings, load_settings
from app.gateways import create_gateways

configure_logging()
settings = load_settings(ProductionSettings)
app = create_app(settings, create_gateways(settings))

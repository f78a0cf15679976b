from dataclasses import dataclass

from app.users.models import Language, Role

DEMO_CITY = "Kanpur"
DEMO_PIN_CODE = "208001"


@dataclass(frozen=True)
class DemoUser:
    phone: str
    role: Role
    name: str
    business_name: str | None = None
    pin_code: str = DEMO_PIN_CODE
    language: Language = Language.EN
    is_verified: bool = False


RAMESH = DemoUser("9000000001", Role.MISTRI, "Ramesh Kumar")
ANJALI = DemoUser("9000000002", Role.ARCHITECT, "Anjali Mehra")
GUPTA = DemoUser("9000000003", Role.DEALER, "Suresh Gupta", "Gupta Steel Traders", is_verified=True)
BHARAT = DemoUser("9000000004", Role.DEALER, "Imran Siddiqui", "Bharat Iron Store")
VISHWAKARMA = DemoUser(
    "9000000005",
    Role.DEALER,
    "राजेंद्र प्रसाद विश्वकर्मा",
    "श्री विश्वकर्मा आयरन एंड स्टील बिल्डिंग मटेरियल सप्लायर्स",
    pin_code="208012",
    language=Language.HI,
)

DEMO_USERS = (RAMESH, ANJALI, GUPTA, BHARAT, VISHWAKARMA)


def format_logins() -> str:
    lines = [f"Demo logins (codes appear in this log; PIN code {DEMO_PIN_CODE} finds the dealers):"]
    for user in DEMO_USERS:
        lines.append(f"  {user.phone}  {user.role:<9}  {user.business_name or user.name}")
    return "\n".join(lines)

"""Three months of orders and redemptions in Kanpur."""

from app.catalog.models import ProductLine
from app.orders.models import OrderStatus as Status
from app.redemptions.models import RedemptionKind as Kind
from app.redemptions.models import RedemptionStatus
from dev.demo.scenario import DemoOrder, DemoPod, DemoRedemption, DemoSite
from dev.demo.users import ANJALI, BHARAT, GUPTA, RAMESH, VISHWAKARMA

REBAR = ProductLine.REBAR
PREMIUM = ProductLine.PREMIUM_BAR
WIRES = ProductLine.WIRES
ROUND = ProductLine.ROUND
SQUARE = ProductLine.SQUARE
ANGLES = ProductLine.ANGLES
CHANNELS = ProductLine.CHANNELS
GIRDERS = ProductLine.GIRDERS

# Every order that awaits proof has this pin, so one browser position verifies all of them.
POD_TEST_PIN = (26.4499, 80.3319)

SHARMA = DemoSite(RAMESH, "Sharma House", "Plot 14, K Block, Kidwai Nagar", *POD_TEST_PIN)
BARRA = DemoSite(RAMESH, None, "House 212, Sector 4, Barra", 26.4268, 80.2941)
YADAV = DemoSite(RAMESH, "Yadav Shops", "Chawla Market Road, Govind Nagar", 26.4472, 80.3018)
GANGA = DemoSite(ANJALI, "Ganga Heights", "Tower B, Juhi Kalan, near the tank", *POD_TEST_PIN)
KAPOOR = DemoSite(ANJALI, "Kapoor Villa", "16/88 Civil Lines", 26.4764, 80.3467)
SCHOOL = DemoSite(ANJALI, "Saraswati School", "117/N Kakadeo, behind the park", 26.4781, 80.2934)
WAREHOUSE = DemoSite(ANJALI, "Dada Nagar Warehouse", "C-22, Dada Nagar Estate", 26.4553, 80.2872)
CLINIC = DemoSite(ANJALI, "Arogya Clinic", "7/135 Swaroop Nagar", 26.4812, 80.3189)
STUDIO = DemoSite(ANJALI, None, "111A/40 Ashok Nagar, first lane", 26.4726, 80.3177)

EIGHT_LINES = [
    (REBAR, "12 mm", 6_000),
    (PREMIUM, "16 mm", 4_500),
    (WIRES, "20 SWG", 120),
    (ROUND, "10 mm", 350),
    (SQUARE, "12 mm", 600),
    (ANGLES, "50×50×6", 850),
    (CHANNELS, "ISMC 100", 1_200),
    (GIRDERS, "ISMB 200", 3_500),
]

COMPLETED_ORDERS = [
    DemoOrder(90, BARRA, [(REBAR, "12 mm", 9_000), (REBAR, "8 mm", 3_500)]),
    DemoOrder(88, GANGA, [(PREMIUM, "25 mm", 18_000), (PREMIUM, "20 mm", 14_000)]),
    DemoOrder(83, WAREHOUSE, [(GIRDERS, "ISMB 300", 28_000)]),
    DemoOrder(81, YADAV, [(PREMIUM, "16 mm", 12_000)]),
    DemoOrder(76, GANGA, [(PREMIUM, "20 mm", 30_000)]),
    DemoOrder(72, BARRA, [(REBAR, "10 mm", 7_500)], dealer=BHARAT),
    DemoOrder(68, SCHOOL, [(REBAR, "16 mm", 24_000), (WIRES, "18 SWG", 250)], dealer=BHARAT),
    DemoOrder(63, YADAV, [(GIRDERS, "ISMB 200", 9_500), (CHANNELS, "ISMC 100", 2_400)]),
    DemoOrder(60, GANGA, [(PREMIUM, "16 mm", 32_000)]),
    DemoOrder(55, WAREHOUSE, [(CHANNELS, "ISMC 150", 16_000), (ANGLES, "65×65×6", 11_000)]),
    DemoOrder(51, SHARMA, [(PREMIUM, "16 mm", 11_000), (WIRES, "20 SWG", 150)]),
    DemoOrder(47, KAPOOR, [(PREMIUM, "12 mm", 22_000)]),
    DemoOrder(42, YADAV, [(REBAR, "12 mm", 10_000)], dealer=VISHWAKARMA),
    DemoOrder(39, GANGA, [(PREMIUM, "20 mm", 20_000), (REBAR, "8 mm", 9_000)]),
    DemoOrder(34, CLINIC, [(PREMIUM, "16 mm", 19_000)], dealer=VISHWAKARMA),
    DemoOrder(30, SHARMA, [(PREMIUM, "12 mm", 12_500)]),
    DemoOrder(26, SCHOOL, [(PREMIUM, "16 mm", 26_000)]),
    DemoOrder(21, YADAV, [(REBAR, "16 mm", 14_000)]),
    DemoOrder(17, GANGA, [(PREMIUM, "16 mm", 28_000)]),
    DemoOrder(13, SHARMA, [(REBAR, "10 mm", 6_500), (WIRES, "20 SWG", 100)]),
    DemoOrder(10, KAPOOR, [(REBAR, "12 mm", 12_000)]),
    DemoOrder(7, BARRA, [(SQUARE, "12 mm", 600)], dealer=BHARAT),
    DemoOrder(5, WAREHOUSE, [(GIRDERS, "ISMB 250", 14_500)]),
    DemoOrder(3, SHARMA, [(GIRDERS, "ISMB 150", 3_500)], pod=DemoPod(photo_count=2)),
]

UNFULFILLED_ORDERS = [
    DemoOrder(24, KAPOOR, [(ROUND, "16 mm", 900)], Status.CANCELLED, reason="The drawing changed"),
    DemoOrder(15, BARRA, [(WIRES, "18 SWG", 80)], Status.CANCELLED),
    DemoOrder(8, STUDIO, [(CHANNELS, "ISMC 75", 400)], Status.DECLINED, reason="Out of stock"),
    DemoOrder(
        4,
        YADAV,
        [(REBAR, "20 mm", 4_000)],
        Status.DECLINED,
        dealer=BHARAT,
        reason="20 mm is out of stock until next week",
    ),
]

FLAGGED_ORDERS = [
    DemoOrder(
        12,
        SCHOOL,
        [(REBAR, "10 mm", 5_000)],
        Status.FLAGGED,
        dealer=BHARAT,
        pod=None,
        reason="No delivery proof a week after dispatch",
    ),
    DemoOrder(
        9,
        CLINIC,
        [(PREMIUM, "20 mm", 8_000)],
        Status.FLAGGED,
        dealer=VISHWAKARMA,
        pod=DemoPod(0, 5, is_mock_location=True),
    ),
    DemoOrder(6, WAREHOUSE, [(ANGLES, "40×40×5", 2_200)], Status.FLAGGED, pod=DemoPod(160, 240)),
    DemoOrder(
        5, BARRA, [(ROUND, "12 mm", 450)], Status.FLAGGED, dealer=BHARAT, pod=DemoPod(None, None)
    ),
    DemoOrder(4, KAPOOR, [(REBAR, "8 mm", 3_000)], Status.FLAGGED, reason="Six bundles are short"),
    DemoOrder(
        2,
        YADAV,
        [(ANGLES, "50×50×6", 850)],
        Status.FLAGGED,
        pod=DemoPod(800, 18, note="Lane too narrow. Unloaded at the main road.", photo_count=2),
    ),
]

OPEN_ORDERS = [
    DemoOrder(11, GANGA, [(WIRES, "18 SWG", 400)], Status.DISPATCHED, dealer=BHARAT),
    DemoOrder(3, SCHOOL, [(REBAR, "16 mm", 7_500)], Status.ACCEPTED, lead_days=2),
    DemoOrder(1.3, GANGA, EIGHT_LINES, Status.DELIVERED, pod=DemoPod(65, 9, photo_count=3)),
    DemoOrder(
        1, SHARMA, [(REBAR, "12 mm", 2_000)], Status.DELIVERED, pod=DemoPod(120, 30, photo_count=2)
    ),
    DemoOrder(
        0.9,
        YADAV,
        [(PREMIUM, "16 mm", 3_000), (REBAR, "8 mm", 800), (WIRES, "20 SWG", 50)],
        Status.ACCEPTED,
        dealer=BHARAT,
        lead_days=2,
    ),
    DemoOrder(0.8, CLINIC, [(CHANNELS, "ISMC 100", 1_800)], Status.ACCEPTED, lead_days=3),
    DemoOrder(0.2, SHARMA, [(REBAR, "10 mm", 1_500)], Status.DISPATCHED, lead_days=0),
    DemoOrder(0.15, GANGA, [(PREMIUM, "20 mm", 12_000)], Status.DISPATCHED, lead_days=0),
    DemoOrder(0.1, STUDIO, [(SQUARE, "10 mm", 250)], Status.REQUESTED, dealer=VISHWAKARMA),
    DemoOrder(0.08, BARRA, [(SQUARE, "12 mm", 600)], Status.REQUESTED, lead_days=6),
    DemoOrder(0.05, KAPOOR, [(GIRDERS, "ISMB 200", 3_500)], Status.REQUESTED, lead_days=3),
    DemoOrder(
        0.01,
        SHARMA,
        [(REBAR, "16 mm", 2_500)],
        Status.REQUESTED,
        note="Please call before the truck leaves.",
    ),
]

DEMO_ORDERS = COMPLETED_ORDERS + UNFULFILLED_ORDERS + FLAGGED_ORDERS + OPEN_ORDERS

DEMO_REDEMPTIONS = [
    DemoRedemption(70, RAMESH, Kind.RECHARGE, 800),
    DemoRedemption(58, ANJALI, Kind.VOUCHER, 2_000),
    DemoRedemption(45, GUPTA, Kind.BANK_TRANSFER, 8_000),
    DemoRedemption(36, RAMESH, Kind.VOUCHER, 2_000),
    DemoRedemption(19, ANJALI, Kind.RECHARGE, 1_200),
    DemoRedemption(14, GUPTA, Kind.VOUCHER, 4_000),
    DemoRedemption(5, RAMESH, Kind.BANK_TRANSFER, 800, RedemptionStatus.FAILED),
    DemoRedemption(3, BHARAT, Kind.VOUCHER, 1_200, RedemptionStatus.PROCESSING, is_unresolved=True),
    # Above the review threshold, so it stays pending until an operator releases it.
    DemoRedemption(2, ANJALI, Kind.BANK_TRANSFER, 6_000, RedemptionStatus.PENDING),
    DemoRedemption(0.12, RAMESH, Kind.RECHARGE, 400, RedemptionStatus.PROCESSING),
]

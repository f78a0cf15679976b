"""The title and body of each notification type, in the words used on a building site."""

from app.notifications.models import NotificationType
from app.points.models import Tier
from app.redemptions.models import RedemptionKind
from app.users.models import Language

ENGLISH_TEMPLATES = {
    NotificationType.ORDER_REQUESTED: (
        "New request: order {order_number}",
        "{name} wants {quantity} of steel. Accept or decline it.",
    ),
    NotificationType.ORDER_ACCEPTED: (
        "Order {order_number} accepted",
        "{name} will send your steel.",
    ),
    NotificationType.ORDER_DECLINED: (
        "Order {order_number} declined",
        "{name} cannot supply this order. You can send it to another dealer.",
    ),
    NotificationType.ORDER_DISPATCHED: (
        "Order {order_number} is on the way",
        "{name} has sent {quantity} of steel to your site.",
    ),
    NotificationType.ORDER_DELIVERED: (
        "Order {order_number} delivered",
        "Check the steel and confirm to get your points.",
    ),
    NotificationType.ORDER_FLAGGED: (
        "Order {order_number} is being checked",
        "Our team will check this delivery. Points wait until then.",
    ),
    NotificationType.ORDER_COMPLETED: (
        "Order {order_number} completed",
        "Your order with {name} is complete.",
    ),
    NotificationType.ORDER_CANCELLED: (
        "Order {order_number} cancelled",
        "Your order with {name} was cancelled.",
    ),
    NotificationType.POINTS_AWARDED: (
        "Points earned: {points}",
        "The points for order {order_number} are in your balance.",
    ),
    NotificationType.POINTS_ADJUSTED: (
        "Points corrected: {points}",
        "Our team changed your balance. See the reason in Rewards.",
    ),
    NotificationType.TIER_REACHED: (
        "You reached {tier}!",
        "You now earn more points on every order.",
    ),
    NotificationType.REDEMPTION_PAID: (
        "Reward sent",
        "Your ₹{rupees} {kind} has been sent.",
    ),
    NotificationType.REDEMPTION_FAILED: (
        "Reward could not be sent",
        "Your ₹{rupees} {kind} failed. The points are back in your balance.",
    ),
}

HINDI_TEMPLATES = {
    NotificationType.ORDER_REQUESTED: (
        "नई रिक्वेस्ट: ऑर्डर {order_number}",
        "{name} को {quantity} माल चाहिए। मंज़ूर करें या मना करें।",
    ),
    NotificationType.ORDER_ACCEPTED: (
        "ऑर्डर {order_number} मंज़ूर हुआ",
        "आपका माल {name} से आएगा।",
    ),
    NotificationType.ORDER_DECLINED: (
        "ऑर्डर {order_number} मंज़ूर नहीं हुआ",
        "{name} ने मना कर दिया है। आप यह ऑर्डर दूसरे डीलर को भेज सकते हैं।",
    ),
    NotificationType.ORDER_DISPATCHED: (
        "ऑर्डर {order_number} रास्ते में है",
        "{name} ने आपकी साइट के लिए {quantity} माल भेज दिया है।",
    ),
    NotificationType.ORDER_DELIVERED: (
        "ऑर्डर {order_number} पहुँच गया",
        "माल देख लें और पॉइंट पाने के लिए पुष्टि करें।",
    ),
    NotificationType.ORDER_FLAGGED: (
        "ऑर्डर {order_number} की जाँच हो रही है",
        "हमारी टीम इस डिलीवरी की जाँच करेगी। तब तक पॉइंट रुके रहेंगे।",
    ),
    NotificationType.ORDER_COMPLETED: (
        "ऑर्डर {order_number} पूरा हुआ",
        "{name} के साथ आपका ऑर्डर पूरा हो गया।",
    ),
    NotificationType.ORDER_CANCELLED: (
        "ऑर्डर {order_number} कैंसल हुआ",
        "{name} के साथ आपका ऑर्डर कैंसल हो गया।",
    ),
    NotificationType.POINTS_AWARDED: (
        "पॉइंट मिले: {points}",
        "ऑर्डर {order_number} के पॉइंट आपके बैलेंस में जुड़ गए।",
    ),
    NotificationType.POINTS_ADJUSTED: (
        "पॉइंट में सुधार: {points}",
        "हमारी टीम ने आपका बैलेंस बदला है। वजह इनाम वाले पेज पर देखें।",
    ),
    NotificationType.TIER_REACHED: (
        "बधाई हो, आप {tier} पर पहुँच गए!",
        "अब हर ऑर्डर पर ज़्यादा पॉइंट मिलेंगे।",
    ),
    NotificationType.REDEMPTION_PAID: (
        "इनाम भेज दिया गया",
        "आपका ₹{rupees} का {kind} भेज दिया गया है।",
    ),
    NotificationType.REDEMPTION_FAILED: (
        "इनाम नहीं भेजा जा सका",
        "₹{rupees} का {kind} नहीं भेजा जा सका। पॉइंट आपके बैलेंस में वापस आ गए हैं।",
    ),
}

TEMPLATES = {Language.EN: ENGLISH_TEMPLATES, Language.HI: HINDI_TEMPLATES}

TERMS: dict[Language, dict[str, str]] = {
    Language.EN: {
        "deleted_user": "Deleted user",
        "kg": "kg",
        Tier.BRONZE: "Bronze",
        Tier.SILVER: "Silver",
        Tier.GOLD: "Gold",
        Tier.PLATINUM: "Platinum",
        RedemptionKind.RECHARGE: "mobile recharge",
        RedemptionKind.VOUCHER: "gift voucher",
        RedemptionKind.BANK_TRANSFER: "bank transfer",
    },
    Language.HI: {
        # Oblique case: every template puts a postposition after the name.
        "deleted_user": "हटाए गए अकाउंट",
        "kg": "किलो",
        Tier.BRONZE: "ब्रॉन्ज़",
        Tier.SILVER: "सिल्वर",
        Tier.GOLD: "गोल्ड",
        Tier.PLATINUM: "प्लैटिनम",
        RedemptionKind.RECHARGE: "मोबाइल रिचार्ज",
        RedemptionKind.VOUCHER: "गिफ़्ट वाउचर",
        RedemptionKind.BANK_TRANSFER: "बैंक ट्रांसफ़र",
    },
}

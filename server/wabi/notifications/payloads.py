"""Push texts. They appear on the lock screens of shared phones, so they name no one."""

from uuid import UUID

from wabi.notifications.models import NotificationType
from wabi.notifications.push_gateway import PushPayload
from wabi.users.models import Language

PUSH_TITLES = {
    Language.AMHARIC: "ዋቢ",
    Language.OROMO: "Wabi",
    Language.TIGRINYA: "ዋቢ",
    Language.ENGLISH: "Wabi",
}

PUSH_BODIES = {
    NotificationType.CONNECTION_REQUESTED: {
        Language.AMHARIC: "አዲስ የግንኙነት ጥያቄ ደርሶዎታል።",
        Language.OROMO: "Gaaffiin qunnamtii haaraan isin ga'eera.",
        Language.TIGRINYA: "ሓድሽ ናይ ርክብ ሕቶ በጺሑኩም ኣሎ።",
        Language.ENGLISH: "You have a new request to connect.",
    },
    NotificationType.CONNECTION_ACCEPTED: {
        Language.AMHARIC: "ጥያቄዎ ተቀባይነት አግኝቷል። አሁን መልዕክት መላክ ይችላሉ።",
        Language.OROMO: "Gaaffiin keessan fudhatameera. Amma ergaa erguu dandeessu.",
        Language.TIGRINYA: "ሕቶኹም ተቐባልነት ረኺቡ። ሕጂ መልእኽቲ ክትልእኩ ትኽእሉ ኢኹም።",
        Language.ENGLISH: "Your request was accepted. You can chat now.",
    },
    NotificationType.MESSAGE_RECEIVED: {
        Language.AMHARIC: "አዲስ መልዕክት ደርሶዎታል።",
        Language.OROMO: "Ergaan haaraan isin ga'eera.",
        Language.TIGRINYA: "ሓድሽ መልእኽቲ በጺሑኩም ኣሎ።",
        Language.ENGLISH: "You have a new message.",
    },
    NotificationType.VERIFICATION_DECIDED: {
        Language.AMHARIC: "የመታወቂያ ማረጋገጫዎ ውጤት ደርሷል።",
        Language.OROMO: "Bu'aan mirkaneessa eenyummaa keessanii qophaa'eera.",
        Language.TIGRINYA: "ውጽኢት ምርግጋጽ መንነትኩም በጺሑ ኣሎ።",
        Language.ENGLISH: "The result of your ID check is ready.",
    },
}


def build_push_payload(
    notification_type: NotificationType, record_id: UUID, language: Language
) -> PushPayload:
    body = PUSH_BODIES[notification_type][language]
    return PushPayload(type=notification_type, id=record_id, title=PUSH_TITLES[language], body=body)

"""The title and body of each notification kind. The placeholders are attributes of the visit."""

from datetime import datetime
from functools import lru_cache

from sorosoro.accounts.models import Language
from sorosoro.core.clock import JAPAN_TIME_ZONE
from sorosoro.notifications.models import NotificationKind as Kind
from sorosoro.visits.models import Visit

RESERVATION_EN = "{facility.name}, {starts_at}, party of {party_size}. Code {code}."
RESERVATION_JA = "{facility.name} {starts_at}・人数 {party_size}・予約コード {code}"
ORDER_EN = "{facility.name}, pickup {pickup_at}, ¥{total_yen:,}. Code {code}."
ORDER_JA = "{facility.name} {pickup_at}受け取り・¥{total_yen:,}・注文コード {code}"

TEXTS = {
    Language.EN: {
        Kind.TICKET_APPROACHING: ("Your turn is approaching", "No. {number} at {facility.name}. Please head over now."),
        Kind.TICKET_CALLED: ("It's your turn", "No. {number} at {facility.name}. Please come within 15 minutes."),
        Kind.TICKET_CANCELLED: ("Your ticket was cancelled", "No. {number} at {facility.name} is no longer in line."),
        Kind.RESERVATION_RECEIVED: ("Request sent, not confirmed yet", RESERVATION_EN),
        Kind.RESERVATION_CONFIRMED: ("Your reservation is confirmed", RESERVATION_EN),
        Kind.RESERVATION_RESCHEDULED: ("Your reservation has changed", RESERVATION_EN),
        Kind.RESERVATION_CANCELLED: ("Your reservation was cancelled", RESERVATION_EN),
        Kind.RESERVATION_REMINDER: ("Your reservation is coming up", RESERVATION_EN),
        Kind.STAFF_RESERVATION_CREATED: ("New reservation", RESERVATION_EN),
        Kind.STAFF_RESERVATION_RESCHEDULED: ("A reservation has changed", RESERVATION_EN),
        Kind.STAFF_RESERVATION_CANCELLED: ("A reservation was cancelled", RESERVATION_EN),
        Kind.ORDER_READY: ("Your order is ready", ORDER_EN),
        Kind.ORDER_CANCELLED: ("Your order was cancelled", ORDER_EN),
        Kind.STAFF_ORDER_CREATED: ("New order", ORDER_EN),
        Kind.STAFF_ORDER_CANCELLED: ("An order was cancelled", ORDER_EN),
    },
    Language.JA: {
        Kind.TICKET_APPROACHING: ("そろそろ順番です", "{facility.name} {number}番：受付の近くでお待ちください。"),
        Kind.TICKET_CALLED: ("順番になりました", "{facility.name} {number}番：15分以内に受付へお越しください。"),
        Kind.TICKET_CANCELLED: ("整理券がキャンセルされました", "{facility.name} {number}番の受付は終了しました。"),
        Kind.RESERVATION_RECEIVED: ("リクエストを受け付けました（承認待ち）", RESERVATION_JA),
        Kind.RESERVATION_CONFIRMED: ("ご予約が確定しました", RESERVATION_JA),
        Kind.RESERVATION_RESCHEDULED: ("ご予約の内容が変更されました", RESERVATION_JA),
        Kind.RESERVATION_CANCELLED: ("ご予約がキャンセルされました", RESERVATION_JA),
        Kind.RESERVATION_REMINDER: ("ご予約の日時が近づいています", RESERVATION_JA),
        Kind.STAFF_RESERVATION_CREATED: ("新しい予約が入りました", RESERVATION_JA),
        Kind.STAFF_RESERVATION_RESCHEDULED: ("予約が変更されました", RESERVATION_JA),
        Kind.STAFF_RESERVATION_CANCELLED: ("予約がキャンセルされました", RESERVATION_JA),
        Kind.ORDER_READY: ("ご注文の準備ができました", ORDER_JA),
        Kind.ORDER_CANCELLED: ("ご注文がキャンセルされました", ORDER_JA),
        Kind.STAFF_ORDER_CREATED: ("新しい注文が入りました", ORDER_JA),
        Kind.STAFF_ORDER_CANCELLED: ("注文がキャンセルされました", ORDER_JA),
    },
}
TIMESTAMP_FIELDS = ("starts_at", "pickup_at")


@lru_cache
def format_timestamp(timestamp: datetime, language: Language) -> str:
    japan_time = timestamp.astimezone(JAPAN_TIME_ZONE)
    if language is Language.JA:
        return f"{japan_time.month}月{japan_time.day}日（{'月火水木金土日'[japan_time.weekday()]}）{japan_time:%H:%M}"
    return f"{japan_time:%a %b} {japan_time.day} at {japan_time:%H:%M}"


def render_notification(kind: Kind, visit: Visit, language: Language) -> dict[str, str]:
    title, body_template = TEXTS[language][kind]
    fields = vars(visit)
    timestamps = {name: format_timestamp(fields[name], language) for name in TIMESTAMP_FIELDS if name in fields}
    return {"title": title, "body": body_template.format_map(fields | timestamps)}

"""Every router of the API. Importing this module also registers every table."""

from sorosoro.account_deletion.router import router as account_deletion_router
from sorosoro.accounts.password_router import router as password_router
from sorosoro.accounts.router import router as accounts_router
from sorosoro.accounts.verification_router import router as verification_router
from sorosoro.core.health import router as health_router
from sorosoro.coupons.router import router as coupons_router
from sorosoro.coupons.staff_router import router as staff_coupons_router
from sorosoro.facility_management.facility_router import router as staff_facility_router
from sorosoro.facility_management.slot_router import router as staff_slots_router
from sorosoro.favorites.router import router as favorites_router
from sorosoro.geocoding.router import router as geocoding_router
from sorosoro.history.router import router as history_router
from sorosoro.menu.router import router as menu_router
from sorosoro.menu.staff_router import router as staff_menu_router
from sorosoro.notifications.router import router as notifications_router
from sorosoro.photos.router import router as photos_router
from sorosoro.points.router import router as points_router
from sorosoro.queue.router import router as queue_router
from sorosoro.queue.staff_router import router as staff_queue_router
from sorosoro.ratings.router import router as ratings_router
from sorosoro.reservations.router import router as reservations_router
from sorosoro.reservations.staff_router import router as staff_reservations_router
from sorosoro.search.router import router as search_router
from sorosoro.slots.router import router as slots_router
from sorosoro.sockets.router import router as sockets_router
from sorosoro.takeout.router import router as takeout_router
from sorosoro.takeout.staff_router import router as staff_orders_router

# Routes are matched in this order, so the most frequent come first.
ROUTERS = [
    slots_router,
    reservations_router,
    queue_router,
    search_router,
    history_router,
    staff_queue_router,
    staff_slots_router,
    staff_reservations_router,
    health_router,
    accounts_router,
    photos_router,
    menu_router,
    staff_facility_router,
    ratings_router,
    points_router,
    geocoding_router,
    favorites_router,
    notifications_router,
    sockets_router,
    verification_router,
    staff_menu_router,
    takeout_router,
    staff_orders_router,
    coupons_router,
    staff_coupons_router,
    password_router,
    account_deletion_router,
]

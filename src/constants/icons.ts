// Each icon is imported by its own path: the package root would add every icon to the bundle.
import ArrowDownUpIcon from "lucide-react-native/icons/arrow-down-up";
import BadgeCheckIcon from "lucide-react-native/icons/badge-check";
import BanIcon from "lucide-react-native/icons/ban";
import BellOffIcon from "lucide-react-native/icons/bell-off";
import BellRingIcon from "lucide-react-native/icons/bell-ring";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CalendarCheckIcon from "lucide-react-native/icons/calendar-check";
import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import CalendarPlusIcon from "lucide-react-native/icons/calendar-plus";
import CalendarRangeIcon from "lucide-react-native/icons/calendar-range";
import CheckIcon from "lucide-react-native/icons/check";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import CircleIcon from "lucide-react-native/icons/circle";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import ClipboardListIcon from "lucide-react-native/icons/clipboard-list";
import ClockIcon from "lucide-react-native/icons/clock";
import CopyIcon from "lucide-react-native/icons/copy";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import EyeIcon from "lucide-react-native/icons/eye";
import EyeOffIcon from "lucide-react-native/icons/eye-off";
import HeartIcon from "lucide-react-native/icons/heart";
import HouseIcon from "lucide-react-native/icons/house";
import ImageIcon from "lucide-react-native/icons/image";
import ImagePlusIcon from "lucide-react-native/icons/image-plus";
import InfoIcon from "lucide-react-native/icons/info";
import JapaneseYenIcon from "lucide-react-native/icons/japanese-yen";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import LanguagesIcon from "lucide-react-native/icons/languages";
import LocateFixedIcon from "lucide-react-native/icons/locate-fixed";
import LockIcon from "lucide-react-native/icons/lock";
import LogOutIcon from "lucide-react-native/icons/log-out";
import MailIcon from "lucide-react-native/icons/mail";
import MapIcon from "lucide-react-native/icons/map";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import MessageSquareTextIcon from "lucide-react-native/icons/message-square-text";
import MinusIcon from "lucide-react-native/icons/minus";
import NavigationIcon from "lucide-react-native/icons/navigation";
import NavigationOffIcon from "lucide-react-native/icons/navigation-off";
import PauseIcon from "lucide-react-native/icons/pause";
import PencilIcon from "lucide-react-native/icons/pencil";
import PhoneIcon from "lucide-react-native/icons/phone";
import PlayIcon from "lucide-react-native/icons/play";
import PlusIcon from "lucide-react-native/icons/plus";
import RadioIcon from "lucide-react-native/icons/radio";
import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import RotateCwIcon from "lucide-react-native/icons/rotate-cw";
import SearchIcon from "lucide-react-native/icons/search";
import ShoppingBagIcon from "lucide-react-native/icons/shopping-bag";
import SlidersHorizontalIcon from "lucide-react-native/icons/sliders-horizontal";
import StarIcon from "lucide-react-native/icons/star";
import StoreIcon from "lucide-react-native/icons/store";
import SunMoonIcon from "lucide-react-native/icons/sun-moon";
import TicketIcon from "lucide-react-native/icons/ticket";
import TicketPercentIcon from "lucide-react-native/icons/ticket-percent";
import TrainFrontIcon from "lucide-react-native/icons/train-front";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import TriangleIcon from "lucide-react-native/icons/triangle";
import UserRoundIcon from "lucide-react-native/icons/user-round";
import UsersIcon from "lucide-react-native/icons/users";
import UtensilsIcon from "lucide-react-native/icons/utensils";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import XIcon from "lucide-react-native/icons/x";

export const ICONS = {
  about: InfoIcon,
  account: UserRoundIcon,
  add: PlusIcon,
  alert: CircleAlertIcon,
  back: ChevronLeftIcon,
  bell: BellRingIcon,
  bellOff: BellOffIcon,
  blocked: BanIcon,
  calendar: CalendarIcon,
  calendarAdd: CalendarPlusIcon,
  calendarDays: CalendarDaysIcon,
  call: MegaphoneIcon,
  check: CheckIcon,
  clock: ClockIcon,
  close: XIcon,
  code: KeyRoundIcon,
  collapse: ChevronUpIcon,
  copy: CopyIcon,
  coupon: TicketPercentIcon,
  delete: Trash2Icon,
  edit: PencilIcon,
  email: MailIcon,
  expand: ChevronDownIcon,
  forward: ChevronRightIcon,
  heart: HeartIcon,
  hidden: EyeOffIcon,
  history: CalendarClockIcon,
  home: HouseIcon,
  language: LanguagesIcon,
  live: RadioIcon,
  location: NavigationIcon,
  locationOff: NavigationOffIcon,
  map: MapIcon,
  markAvailable: CircleIcon,
  markLimited: TriangleIcon,
  menu: UtensilsIcon,
  more: EllipsisIcon,
  note: MessageSquareTextIcon,
  offline: WifiOffIcon,
  party: UsersIcon,
  password: LockIcon,
  pause: PauseIcon,
  phone: PhoneIcon,
  photo: ImageIcon,
  photoAdd: ImagePlusIcon,
  pin: MapPinIcon,
  queue: TicketIcon,
  rebook: RotateCcwIcon,
  recenter: LocateFixedIcon,
  refresh: RotateCwIcon,
  reservable: CalendarCheckIcon,
  resume: PlayIcon,
  schedule: CalendarRangeIcon,
  search: SearchIcon,
  service: ClipboardListIcon,
  settings: SlidersHorizontalIcon,
  signOut: LogOutIcon,
  sort: ArrowDownUpIcon,
  star: StarIcon,
  station: TrainFrontIcon,
  store: StoreIcon,
  subtract: MinusIcon,
  success: CircleCheckIcon,
  takeout: ShoppingBagIcon,
  theme: SunMoonIcon,
  verified: BadgeCheckIcon,
  visible: EyeIcon,
  yen: JapaneseYenIcon,
};

export type IconName = keyof typeof ICONS;

// Each icon is imported by its own path: the package root would add every icon to the bundle.
import ArrowDownUpIcon from "lucide-react-native/icons/arrow-down-up";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CalendarCheckIcon from "lucide-react-native/icons/calendar-check";
import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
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
import EyeIcon from "lucide-react-native/icons/eye";
import EyeOffIcon from "lucide-react-native/icons/eye-off";
import HouseIcon from "lucide-react-native/icons/house";
import LanguagesIcon from "lucide-react-native/icons/languages";
import LockIcon from "lucide-react-native/icons/lock";
import LogOutIcon from "lucide-react-native/icons/log-out";
import MailIcon from "lucide-react-native/icons/mail";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import MessageSquareTextIcon from "lucide-react-native/icons/message-square-text";
import MinusIcon from "lucide-react-native/icons/minus";
import PencilIcon from "lucide-react-native/icons/pencil";
import PhoneIcon from "lucide-react-native/icons/phone";
import PlusIcon from "lucide-react-native/icons/plus";
import RotateCwIcon from "lucide-react-native/icons/rotate-cw";
import SearchIcon from "lucide-react-native/icons/search";
import StarIcon from "lucide-react-native/icons/star";
import SunMoonIcon from "lucide-react-native/icons/sun-moon";
import TriangleIcon from "lucide-react-native/icons/triangle";
import UserRoundIcon from "lucide-react-native/icons/user-round";
import UsersIcon from "lucide-react-native/icons/users";
import UtensilsIcon from "lucide-react-native/icons/utensils";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import XIcon from "lucide-react-native/icons/x";

export const ICONS = {
  account: UserRoundIcon,
  add: PlusIcon,
  alert: CircleAlertIcon,
  back: ChevronLeftIcon,
  calendar: CalendarIcon,
  check: CheckIcon,
  clock: ClockIcon,
  close: XIcon,
  collapse: ChevronUpIcon,
  edit: PencilIcon,
  email: MailIcon,
  expand: ChevronDownIcon,
  forward: ChevronRightIcon,
  hidden: EyeOffIcon,
  history: CalendarClockIcon,
  home: HouseIcon,
  language: LanguagesIcon,
  markAvailable: CircleIcon,
  markLimited: TriangleIcon,
  menu: UtensilsIcon,
  note: MessageSquareTextIcon,
  offline: WifiOffIcon,
  party: UsersIcon,
  password: LockIcon,
  phone: PhoneIcon,
  pin: MapPinIcon,
  refresh: RotateCwIcon,
  reservable: CalendarCheckIcon,
  search: SearchIcon,
  service: ClipboardListIcon,
  signOut: LogOutIcon,
  sort: ArrowDownUpIcon,
  star: StarIcon,
  subtract: MinusIcon,
  success: CircleCheckIcon,
  theme: SunMoonIcon,
  visible: EyeIcon,
};

export type IconName = keyof typeof ICONS;

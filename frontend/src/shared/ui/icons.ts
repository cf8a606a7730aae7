import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import Bike from "lucide-react-native/icons/bike";
import BookOpen from "lucide-react-native/icons/book-open";
import Calendar from "lucide-react-native/icons/calendar";
import Camera from "lucide-react-native/icons/camera";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Copy from "lucide-react-native/icons/copy";
import CreditCard from "lucide-react-native/icons/credit-card";
import Crown from "lucide-react-native/icons/crown";
import Download from "lucide-react-native/icons/download";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import FileText from "lucide-react-native/icons/file-text";
import Flag from "lucide-react-native/icons/flag";
import Gavel from "lucide-react-native/icons/gavel";
import Gem from "lucide-react-native/icons/gem";
import Glasses from "lucide-react-native/icons/glasses";
import Guitar from "lucide-react-native/icons/guitar";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Hourglass from "lucide-react-native/icons/hourglass";
import Images from "lucide-react-native/icons/images";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import Landmark from "lucide-react-native/icons/landmark";
import Languages from "lucide-react-native/icons/languages";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Link from "lucide-react-native/icons/link";
import Lock from "lucide-react-native/icons/lock";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import Menu from "lucide-react-native/icons/menu";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Package from "lucide-react-native/icons/package";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Repeat from "lucide-react-native/icons/repeat";
import Scale from "lucide-react-native/icons/scale";
import Search from "lucide-react-native/icons/search";
import Send from "lucide-react-native/icons/send";
import Server from "lucide-react-native/icons/server";
import Settings from "lucide-react-native/icons/settings";
import Share2 from "lucide-react-native/icons/share-2";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Table2 from "lucide-react-native/icons/table-2";
import ThumbsDown from "lucide-react-native/icons/thumbs-down";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import Ticket from "lucide-react-native/icons/ticket";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Umbrella from "lucide-react-native/icons/umbrella";
import Undo2 from "lucide-react-native/icons/undo-2";
import Upload from "lucide-react-native/icons/upload";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import UserRound from "lucide-react-native/icons/user-round";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";

/** Icons by what they mean. Each is imported on its own, so that the app ships no others. */
export const icons = {
  account: CircleUserRound,
  add: Plus,
  appeal: Scale,
  approve: ThumbsUp,
  back: ArrowLeft,
  bank: Landmark,
  bell: Bell,
  bicycles: Bike,
  books: BookOpen,
  calendar: Calendar,
  camera: Camera,
  cancel: Ban,
  card: CreditCard,
  chart: ChartColumn,
  check: Check,
  checked: SquareCheck,
  claim: FileExclamationPoint,
  clock: Clock,
  close: X,
  code: Ticket,
  collapse: ChevronUp,
  copy: Copy,
  delete: Trash,
  deny: ThumbsDown,
  discussion: MessagesSquare,
  document: FileText,
  done: CircleCheck,
  download: Download,
  edit: Pencil,
  electronics: Smartphone,
  error: CircleAlert,
  expand: ChevronDown,
  eyewear: Glasses,
  failed: CircleX,
  finish: Flag,
  forward: ChevronRight,
  gallery: Images,
  help: CircleQuestionMark,
  hide: EyeOff,
  info: Info,
  instruments: Guitar,
  invite: UserPlus,
  item: Package,
  jewellery: Gem,
  jury: Gavel,
  key: KeyRound,
  language: Languages,
  link: Link,
  lock: Lock,
  mail: Mail,
  members: Users,
  menu: Menu,
  moneyOut: ArrowUpRight,
  offline: CloudOff,
  organizer: Crown,
  other: Package,
  overview: LayoutDashboard,
  payout: HandCoins,
  pending: Hourglass,
  person: UserRound,
  pools: Umbrella,
  previous: ChevronLeft,
  refresh: RefreshCw,
  refund: Undo2,
  removeMember: UserMinus,
  renew: Repeat,
  search: Search,
  send: Send,
  server: Server,
  settings: Settings,
  share: Share2,
  shield: ShieldCheck,
  show: Eye,
  signOut: LogOut,
  start: Play,
  table: Table2,
  theme: SunMoon,
  unchecked: Square,
  upload: Upload,
  wallet: Wallet,
  warning: TriangleAlert,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof icons;

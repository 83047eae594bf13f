import Archive from "lucide-react-native/icons/archive";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Atom from "lucide-react-native/icons/atom";
import BookOpen from "lucide-react-native/icons/book-open";
import BookOpenCheck from "lucide-react-native/icons/book-open-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Copy from "lucide-react-native/icons/copy";
import Dna from "lucide-react-native/icons/dna";
import Flag from "lucide-react-native/icons/flag";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import House from "lucide-react-native/icons/house";
import Info from "lucide-react-native/icons/info";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import Pencil from "lucide-react-native/icons/pencil";
import Pi from "lucide-react-native/icons/pi";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Scale from "lucide-react-native/icons/scale";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sigma from "lucide-react-native/icons/sigma";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ICON_SIZE } from "./theme/tokens";

const ICONS = {
  archive: Archive,
  "arrow-left-right": ArrowLeftRight,
  "arrow-right": ArrowRight,
  atom: Atom,
  "book-open": BookOpen,
  "book-open-check": BookOpenCheck,
  "calendar-clock": CalendarClock,
  "calendar-days": CalendarDays,
  check: Check,
  "chevron-down": ChevronDown,
  "chevron-left": ChevronLeft,
  "chevron-right": ChevronRight,
  "chevron-up": ChevronUp,
  "circle-alert": CircleAlert,
  "clipboard-paste": ClipboardPaste,
  copy: Copy,
  dna: Dna,
  flag: Flag,
  "flask-conical": FlaskConical,
  "graduation-cap": GraduationCap,
  house: House,
  info: Info,
  lightbulb: Lightbulb,
  "list-checks": ListChecks,
  lock: Lock,
  "notebook-pen": NotebookPen,
  "octagon-alert": OctagonAlert,
  pencil: Pencil,
  pi: Pi,
  plus: Plus,
  "rotate-ccw": RotateCcw,
  scale: Scale,
  search: Search,
  settings: Settings,
  "shield-check": ShieldCheck,
  sigma: Sigma,
  trash: Trash,
  "triangle-alert": TriangleAlert,
  x: X,
};
export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color: string;
  size?: keyof typeof ICON_SIZE;
}

/** Decorative: the adjacent text or the control's label carries the meaning. */
export function Icon({ name, color, size = "md" }: IconProps): ReactNode {
  const Glyph = ICONS[name];
  return <Glyph aria-hidden color={color} size={ICON_SIZE[size]} style={{ flexShrink: 0 }} />;
}

import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';

/** The labels that the form suggests. A shopper can also type another. */
export const ICONS_BY_LABEL = new Map<string, LucideIcon>([
  ['Home', House],
  ['Work', Briefcase],
  ['Family', Heart],
]);

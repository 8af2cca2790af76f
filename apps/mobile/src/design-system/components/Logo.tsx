import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { palette } from '../tokens/colors';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={14} fill={palette.royalBlue} />
      <Path d="M12.5 19h23l1.2 16.3a3 3 0 0 1-3 3.2H14.3a3 3 0 0 1-3-3.2Z" fill={palette.gold} />
      <Path
        d="M19 27.5a5 5 0 0 0 10 0"
        fill="none"
        stroke={palette.royalBlue}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Path
        d="M14.5 9.5h19a3 3 0 0 1 2.7 1.7L39 17a5 5 0 0 1-10 0 5 5 0 0 1-10 0 5 5 0 0 1-10 0l2.8-5.8a3 3 0 0 1 2.7-1.7Z"
        fill={palette.white}
        stroke={palette.royalBlue}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

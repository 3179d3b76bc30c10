import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme/use_theme';

// react-native-heroicons has no text formatting icons. These use its 24-unit grid.
function createIcon(pathData, strokeWidth = 1.7) {
  return function FormatIcon({size, color, children}) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {children}
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const BoldIcon = createIcon(
  'M7 11.5h5.5a3.5 3.5 0 0 0 0-7H7v15h6.5a4 4 0 0 0 0-8H7',
  2.6,
);
export const ItalicIcon = createIcon('M10 4.5h8M6 19.5h8M14.5 4.5l-5 15');
export const StrikeIcon = createIcon(
  'M3.5 12h17M17 7.2c-.7-1.7-2.6-2.7-5-2.7-2.8 0-4.7 1.4-4.7 3.5 0 .5.1.9.3 1.3M6.8 16.3c.7 2 2.7 3.2 5.3 3.2 3 0 5-1.5 5-3.7 0-.4 0-.7-.2-1',
);
export const HeadingIcon = createIcon(
  'M2.5 18.5l5-13 5 13M4.2 14.2h6.6M21.5 11v7.5M21.5 14.8a3.4 3.7 0 1 1-6.8 0 3.4 3.7 0 0 1 6.8 0',
  1.9,
);
export const NumberedListIcon = createIcon(
  'M10 6.5h10.5M10 12h10.5M10 17.5h10.5M3.5 5.3L5.2 4v6M3.2 15.2a1.6 1.5 0 1 1 2.9 1.1L3.3 19.7h3.3',
);
export const IndentIcon = createIcon(
  'M3.5 5.5h17M11.5 12h9M3.5 18.5h17M4 9l3 3-3 3',
);
export const OutdentIcon = createIcon(
  'M3.5 5.5h17M11.5 12h9M3.5 18.5h17M7 9l-3 3 3 3',
);

const LetterIcon = createIcon('M7.8 17.5L12 6.5l4.2 11M9.2 14h5.6', 2);

export function HighlightIcon({size}) {
  const {colors} = useTheme();
  return (
    <LetterIcon size={size + 2} color={colors.onHighlight}>
      <Rect width={24} height={24} rx={5} fill={colors.highlight} />
    </LetterIcon>
  );
}

import {TEXT_VARIANTS} from '../../theme/typography';
import AppText from '../common/app_text';

/** AppText at `zoom` times the size of its `variant`. */
export default function ZoomedText({variant, zoom, style, ...textProps}) {
  const {fontSize, lineHeight} = TEXT_VARIANTS[variant];
  return (
    <AppText
      {...textProps}
      variant={variant}
      style={[
        {fontSize: fontSize * zoom, lineHeight: lineHeight * zoom},
        style,
      ]}
    />
  );
}

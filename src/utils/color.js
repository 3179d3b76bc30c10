const CHANNEL_OFFSETS = [1, 3, 5];

function readChannel(hexColor, offset) {
  return parseInt(hexColor.slice(offset, offset + 2), 16);
}

/** Both colors are `#RRGGBB`; `overlayRatio` is from 0 to 1. */
export function mixColors(baseColor, overlayColor, overlayRatio) {
  const channels = CHANNEL_OFFSETS.map(offset => {
    const value =
      readChannel(baseColor, offset) * (1 - overlayRatio) +
      readChannel(overlayColor, offset) * overlayRatio;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

import Svg, { Path } from 'react-native-svg';

// The artwork of assets/mark.svg, which keeps its colours in both themes.
const ORANGE = '#FF7500';
const GLOW = '#FFE2B8';

/** Decorative: the app's name stands beside it. */
export function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 2 100 100" aria-hidden>
      <Path
        d="M22.4 84.9A43 43 0 1 1 77.6 84.9"
        fill="none"
        stroke={ORANGE}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path
        d="M53 24C51.5 33 56.5 38.5 61.5 44C66 49 69.5 54.5 69.5 62A19.5 19.5 0 0 1 30.5 62C30.5 55.5 33 50.5 37 46C37.5 49 38.8 51.2 41 52.5C39.5 41 43.5 30 53 24Z"
        fill={ORANGE}
      />
      <Path
        d="M50.5 54.5C52.5 59.5 58.5 62 58.5 68A8.5 8.5 0 0 1 41.5 68C41.5 62.5 47.5 60 50.5 54.5Z"
        fill={GLOW}
      />
    </Svg>
  );
}

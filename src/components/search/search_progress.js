import {useEffect, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../theme/use_theme';
import EmptyState from '../common/empty_state';

const APPEARANCE_DELAY_MS = 400;

/** Appears after a delay, so that it does not flash during a fast search. */
export default function SearchProgress() {
  const {colors} = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isVisible && (
      <EmptyState
        illustration={
          <ActivityIndicator
            aria-label="Searching"
            size="large"
            color={colors.accent}
          />
        }
        title="Searching…"
        message="The first search after a restore takes a little longer."
      />
    )
  );
}

import ErrorState from '../../components/common/error_state';
import Screen from '../../components/common/screen';

export default function FatalErrorScreen({error, onRetry}) {
  return (
    <Screen>
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}

import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import {describeError} from '../../utils/error_messages';
import Button from './button';
import EmptyState from './empty_state';

/** Fills its parent with the user's description of `error` and a retry button. */
export default function ErrorState({error, onRetry}) {
  return (
    <EmptyState icon={ExclamationTriangleIcon} {...describeError(error)}>
      <Button label="Try again" onPress={() => onRetry()} />
    </EmptyState>
  );
}

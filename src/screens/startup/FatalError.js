import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import Screen from '../../components/common/screen';
import {describeError} from '../../utils/error_messages';

export default function FatalErrorScreen({error, onRetry}) {
  return (
    <Screen>
      <EmptyState icon={ExclamationTriangleIcon} {...describeError(error)}>
        <Button label="Try again" onPress={() => onRetry()} />
      </EmptyState>
    </Screen>
  );
}
